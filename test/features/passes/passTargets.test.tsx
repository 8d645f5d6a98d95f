import { screen } from "@testing-library/react-native";

import {
  buildActiveSession,
  buildAlarm,
  buildGroup,
  buildOccurrence,
  buildSchedule,
  type StateOverrides,
} from "../../support/builders";
import { getButton, pressButton } from "../../support/controls";
import {
  holdButton,
  openPassConfirm,
  typeReason,
} from "../../support/passScreen";
import { renderApp } from "../../support/renderApp";
import { toEpochMs } from "../../support/time";

async function renderPassConfirm(state: StateOverrides, now = "06:00") {
  const phone = await renderApp({
    now,
    state: { blockGroups: [buildGroup()], ...state },
  });
  await openPassConfirm();
  return phone;
}

const tapBlockState = { activeState: { sessions: [buildActiveSession()] } };

test.each([
  ["This ends your 6:00 AM alarm without the dock.", [buildOccurrence()]],
  [
    /“Stop” does that without a pass/,
    [buildOccurrence({ requireDock: false })],
  ],
  [/^This ends the test alarm/, [buildOccurrence({ source: "test" })]],
  [/^This silences your focus timer/, [buildOccurrence({ source: "timer" })]],
  [/all 2 alarms/, [buildOccurrence(), buildOccurrence({ sourceId: "other" })]],
])("describes what rings: %s", async (expectedText, ringingOccurrences) => {
  await renderPassConfirm({ activeState: { ringingOccurrences } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("names the group of a block", async () => {
  await renderPassConfirm(tapBlockState);

  expect(
    screen.getByText("This unlocks Social without the dock."),
  ).toBeOnTheScreen();
});

test("a pass unshields a block and returns to the caller", async () => {
  const phone = await renderPassConfirm(tapBlockState);
  await typeReason("Need a taxi");

  await holdButton(phone);

  expect(phone.isAppShielded("Chatter")).toBe(false);
  expect(getButton("Settings")).toBeOnTheScreen();
});

test("a pass ends a timer", async () => {
  const timer = buildActiveSession({
    kind: "timer",
    plannedEnd: toEpochMs("07:00"),
    requireDockToCancel: true,
  });
  const phone = await renderPassConfirm({ activeState: { sessions: [timer] } });
  expect(
    screen.getByText("This ends your focus timer early."),
  ).toBeOnTheScreen();
  await typeReason("Need a taxi");

  await holdButton(phone);

  expect(phone.readStored("passUses")).toMatchObject([{ targetKind: "timer" }]);
});

test("a block that ends during the hold spends no pass", async () => {
  const phone = await renderPassConfirm(
    { schedules: [buildSchedule()] },
    "16:59:55",
  );
  await typeReason("Need a taxi");

  await holdButton(phone);

  expect(
    screen.getByText("It ended by itself, so no pass was used."),
  ).toBeOnTheScreen();
  expect(phone.readStored("passUses")).toEqual([]);
});

test("an alarm that covers the screen resets the hold for a block", async () => {
  const phone = await renderPassConfirm(
    { ...tapBlockState, alarms: [buildAlarm()] },
    "05:59:55",
  );
  await typeReason("Need a taxi");

  await holdButton(phone);

  expect(phone.readStored("passUses")).toEqual([]);
});

test("without a pass, a block links to the help for a lost dock", async () => {
  await renderPassConfirm({
    ...tapBlockState,
    settings: { passAllowance: 0 },
  });

  await pressButton("Lost a dock?");

  expect(screen.getByRole("heading", { name: "Help" })).toBeOnTheScreen();
});
