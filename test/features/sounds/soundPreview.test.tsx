import { screen } from "@testing-library/react-native";

import { buildSound } from "../../support/builders";
import { getButton, pressButton } from "../../support/controls";
import { SECOND_MS } from "../../support/time";
import { buildAlarmOptions } from "../alarms/support";
import { openSoundLibrary } from "./support";

const beforeAlarm = buildAlarmOptions(
  { requireDock: false },
  { now: "05:59:58" },
);

test("a second press stops the preview", async () => {
  const phone = await openSoundLibrary();
  await pressButton("Play Pulse");
  expect(phone.isAudible("app")).toBe(true);

  await pressButton("Stop Pulse");

  expect(phone.isAudible("app")).toBe(false);
});

test("a row offers Play again when its sound has ended", async () => {
  const phone = await openSoundLibrary();
  await pressButton("Play Pulse");

  await phone.advanceBy(8 * SECOND_MS);

  expect(getButton("Play Pulse")).toBeOnTheScreen();
});

test("a file that fails to play says so", async () => {
  const sound = buildSound();
  await openSoundLibrary({
    state: { sounds: [sound] },
    faults: { unplayableFileUris: [sound.fileUri] },
  });

  await pressButton("Play Birds");

  expect(screen.getByText(/can’t be played/)).toBeOnTheScreen();
});

test("a row offers Play again after an alarm interrupted its preview", async () => {
  const phone = await openSoundLibrary(beforeAlarm);
  await pressButton("Play Pulse");
  await phone.advanceTo("06:00");

  await pressButton("Stop");

  expect(
    screen.getByRole("button", {
      name: "Play Pulse",
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
});
