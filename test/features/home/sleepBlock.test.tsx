import { screen } from "@testing-library/react-native";

import { buildAlarm, buildGroup, hallDock } from "../../support/builders";
import { pressButton } from "../../support/controls";
import { renderApp } from "../../support/renderApp";
import { toEpochMs } from "../../support/time";

function renderSleepBlock(now: string, extraMin: number) {
  return renderApp({
    now,
    state: {
      alarms: [
        buildAlarm({
          sleepBlock: { groupId: "social", bedtimeMin: 23 * 60, extraMin },
        }),
      ],
      blockGroups: [buildGroup()],
      activeState: {
        alarmsAdvancedTo: toEpochMs("00:00"),
        blocksAdvancedTo: toEpochMs("2027-01-10 22:00"),
      },
    },
  });
}

test("before the alarm, the card counts down to the alarm", async () => {
  await renderSleepBlock("05:00", 0);
  expect(screen.getByText("1 h to alarm")).toBeOnTheScreen();
});

test.each([
  [0, "This sleep block ends when you dismiss your 6:00 AM alarm at the dock."],
  [
    30,
    "This sleep block ends 30 min after you dismiss your 6:00 AM alarm at the dock.",
  ],
])(
  "with %d extra minutes, the card says what ends the block",
  async (extraMin, note) => {
    await renderSleepBlock("05:00", extraMin);
    expect(screen.getByText(note)).toBeOnTheScreen();
  },
);

test("after a missed alarm, the card names the scan and the latest end", async () => {
  await renderSleepBlock("07:00", 30);
  expect(
    screen.getByText(
      "This sleep block ends when you scan your dock, or at 9:00 AM.",
    ),
  ).toBeOnTheScreen();
});

test("after the dismissal, the card names the end of the extra minutes", async () => {
  const phone = await renderSleepBlock("05:59", 30);
  await phone.advanceTo("06:01");
  await phone.scanDock(hallDock);
  await phone.advanceTo("06:02");
  expect(
    screen.getByText("You’re up. This sleep block ends at 6:31 AM."),
  ).toBeOnTheScreen();
});

test("the collapsed alarm lists its running sleep block", async () => {
  await renderSleepBlock("05:00", 0);
  await pressButton(/^6:00 AM today/);
  expect(
    screen.getByText("Sleep block: Social, from 11:00 PM yesterday"),
  ).toBeOnTheScreen();
});

test("a sleep block that was unlocked is no longer announced", async () => {
  const phone = await renderSleepBlock("05:00", 0);
  await phone.scanDock(hallDock, "Unlock");
  expect(screen.queryByText(/Sleep block/)).toBeNull();
});
