import { getDockAction } from "../../../src/core/docks/getDockAction";
import {
  buildActiveSession,
  buildGroup,
  buildSchedule,
  buildState,
  type StateOverrides,
} from "../../support/builders";
import { toEpochMs, toZonedInstant } from "../../support/time";

function getAction(state: StateOverrides, now: string) {
  const permissions = {
    notifications: "granted",
    systemAlarms: "granted",
    screenTime: "granted",
    criticalAlertsGranted: false,
    dockReadingSupported: true,
  } as const;
  return getDockAction(
    buildState({ blockGroups: [buildGroup()], ...state }),
    permissions,
    toZonedInstant(now),
  );
}

const activeState = { sessions: [buildActiveSession()] };

test("unblocking before a window lasts until that window opens", () => {
  expect(
    getAction({ activeState, schedules: [buildSchedule()] }, "05:00"),
  ).toMatchObject({ nextBlock: { startMs: toEpochMs("09:00") } });
});

test("unblocking a schedule without a gap lasts 24 hours", () => {
  const schedules = [
    buildSchedule(),
    buildSchedule({ id: "night", startMin: 17 * 60, endMin: 9 * 60 }),
  ];
  expect(getAction({ activeState, schedules }, "05:00")).toMatchObject({
    nextBlock: { startMs: toEpochMs("2027-01-12 05:00") },
  });
});

test("a timer without a group leaves the dock free to block", () => {
  const sessions = [buildActiveSession({ kind: "timer", groupId: null })];
  expect(getAction({ activeState: { sessions } }, "05:00").kind).toBe("block");
});

test("unreadable settings do not prevent unblocking", () => {
  expect(
    getAction({ activeState, unreadableKeys: ["settings"] }, "05:00").kind,
  ).toBe("unblock");
});
