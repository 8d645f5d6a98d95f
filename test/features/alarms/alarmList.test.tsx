import { screen } from "@testing-library/react-native";

import { MAX_ALARM_COUNT } from "../../../src/models/Alarm";
import { buildAlarm, deskDock, hallDock } from "../../support/builders";
import { getButton, pressButton, pressSwitch } from "../../support/controls";
import { MINUTE_MS } from "../../support/time";
import { buildAlarmOptions, openAlarms, performCardAction } from "./support";

test("without alarms the list shows its empty state", async () => {
  await openAlarms();

  expect(screen.getByText("No alarms yet")).toBeOnTheScreen();
});

test("alarms are listed by time of day", async () => {
  const alarms = [
    buildAlarm({ id: "late", hour: 22, label: "Lights out" }),
    buildAlarm({ id: "noon", hour: 12, label: "" }),
    buildAlarm(),
  ];
  await openAlarms({ state: { alarms } });

  expect(
    screen.getAllByRole("switch").map(({ props }) => props.accessibilityLabel),
  ).toEqual([
    "Morning run, 6:00 AM",
    "Alarm, 12:00 PM",
    "Lights out, 10:00 PM",
  ]);
});

test.each([
  [[], "Any dock"],
  [["hall"], "Hall"],
  [["hall", "desk"], "2 docks"],
])("the badge of accepted docks %j reads %s", async (acceptedDockIds, text) => {
  await openAlarms(
    buildAlarmOptions(
      { acceptedDockIds },
      { state: { docks: [hallDock, deskDock] } },
    ),
  );

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("a plain alarm has no dock badge", async () => {
  await openAlarms(buildAlarmOptions({ requireDock: false }));

  expect(screen.queryByText("Any dock")).toBeNull();
});

test("the countdown to the next alarm follows the clock", async () => {
  const phone = await openAlarms(buildAlarmOptions());

  await phone.advanceBy(12 * MINUTE_MS);

  expect(screen.getByText("Next one rings in 48 min")).toBeOnTheScreen();
});

test("the switch disables an alarm", async () => {
  const phone = await openAlarms(buildAlarmOptions());

  await pressSwitch(/Morning run/);

  expect(screen.getByText("All alarms are off")).toBeOnTheScreen();
  expect(phone.readStored("alarms")).toMatchObject([{ enabled: false }]);
});

test("an alarm is deleted after a confirmation", async () => {
  const phone = await openAlarms(buildAlarmOptions());

  await performCardAction("delete");
  await pressButton("Delete");

  expect(phone.readStored("alarms")).toEqual([]);
});

test("the delete accessibility action names the alarm first", async () => {
  await openAlarms(buildAlarmOptions());

  await performCardAction("delete");

  expect(
    screen.getByText(/^Morning run at 6:00 AM won’t ring/),
  ).toBeOnTheScreen();
});

test("cancelling the confirmation keeps the alarm", async () => {
  const phone = await openAlarms(buildAlarmOptions());
  await performCardAction("delete");

  await pressButton("Cancel");

  expect(phone.readStored("alarms")).toHaveLength(1);
});

test("the 51st alarm cannot be added, and the limit is named", async () => {
  const alarms = Array.from({ length: MAX_ALARM_COUNT }, (_, minute) =>
    buildAlarm({ id: `alarm-${minute}`, minute }),
  );
  await openAlarms({ state: { alarms } });

  expect(screen.getByText(/You can have up to 50 alarms/)).toBeOnTheScreen();
  expect(getButton("Add alarm")).toBeDisabled();
});

test("unreadable alarms show the banner instead of the empty state", async () => {
  await openAlarms({ faults: { unreadableKeys: ["alarms"] } });

  expect(screen.getByText("Some saved data can’t be read")).toBeOnTheScreen();
  expect(screen.queryByText("No alarms yet")).toBeNull();
});

test("an alarm that iOS refuses shows the sync banner", async () => {
  await openAlarms(
    buildAlarmOptions(
      {},
      { faults: { failingCalls: ["systemAlarmScheduler.scheduleAlarm"] } },
    ),
  );

  expect(screen.getByText("iOS couldn’t set an alarm")).toBeOnTheScreen();
});

test("the header's button opens Settings", async () => {
  await openAlarms();

  await pressButton("Settings");

  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});

test("Try again removes the sync banner once iOS accepts the alarm", async () => {
  const phone = await openAlarms(
    buildAlarmOptions(
      {},
      { faults: { failingCalls: ["systemAlarmScheduler.scheduleAlarm"] } },
    ),
  );
  phone.faults.failingCalls = [];

  await pressButton("Try again");

  expect(screen.queryByText("iOS couldn’t set an alarm")).toBeNull();
});
