import { screen } from "@testing-library/react-native";

import { listRenderedComponents } from "../../dev/benchmark/listRenderedComponents";
import {
  buildActiveSession,
  buildAlarm,
  buildGroup,
} from "../support/builders";
import { pressButton } from "../support/controls";
import { openTab } from "../support/openTab";
import { renderApp } from "../support/renderApp";
import { SECOND_MS, toEpochMs } from "../support/time";

/** The timer runs until 06:30, and the alarm rings at 06:00. */
function renderRunningTimer() {
  const timer = buildActiveSession({
    kind: "timer",
    startedAt: toEpochMs("05:50"),
    plannedEnd: toEpochMs("06:30"),
  });
  return renderApp({
    now: "05:59:30",
    state: {
      alarms: [buildAlarm()],
      blockGroups: [buildGroup()],
      activeState: { sessions: [timer] },
    },
  });
}

async function listTickRenders(phone) {
  // Lets the delayed work of the launch or of the alarm finish.
  await phone.advanceBy(3 * SECOND_MS);
  return listRenderedComponents(screen.container, () =>
    phone.advanceBy(SECOND_MS),
  );
}

test("a tick on Home renders only the countdown", async () => {
  const phone = await renderRunningTimer();

  const { rootNames } = await listTickRenders(phone);

  expect(rootNames).toEqual(["SessionProgress"]);
});

test("a tick on the timer screen renders only the countdown", async () => {
  const phone = await renderRunningTimer();
  await openTab("Blocks");
  await pressButton(/^Focus timer/);

  const { rootNames } = await listTickRenders(phone);

  expect(rootNames).toEqual(["CountdownRing"]);
});

test("a tick on another tab renders nothing", async () => {
  const phone = await renderRunningTimer();
  await openTab("Stats");

  const { rootNames } = await listTickRenders(phone);

  expect(rootNames).toEqual([]);
});

test("a tick under Ringing renders nothing", async () => {
  const phone = await renderRunningTimer();
  await phone.advanceTo("06:00");

  const { rootNames } = await listTickRenders(phone);

  expect(rootNames).toEqual([]);
});

test("the countdown ticks again after Ringing has closed", async () => {
  const phone = await renderRunningTimer();
  await phone.advanceTo("06:00");
  await phone.scanDock(phone.readStored("docks")[0]);
  await pressButton(/Tap to continue/);

  const { rootNames } = await listTickRenders(phone);

  expect(rootNames).toEqual(["SessionProgress"]);
});
