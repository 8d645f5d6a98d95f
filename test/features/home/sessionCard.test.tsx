import { screen } from "@testing-library/react-native";

import type { ActiveSession } from "../../../src/models/Session";
import {
  buildActiveSession,
  buildGroup,
  buildSchedule,
  hallDock,
} from "../../support/builders";
import { pressButton, pressRadio } from "../../support/controls";
import { renderApp } from "../../support/renderApp";
import { MINUTE_MS, SECOND_MS, toEpochMs } from "../../support/time";

function buildBlockState(
  session: Partial<ActiveSession> = {},
  group = buildGroup(),
) {
  return {
    blockGroups: [group],
    activeState: { sessions: [buildActiveSession(session)] },
  };
}

describe("block", () => {
  test("a scheduled block shows its remaining time and progress", async () => {
    await renderApp({
      now: "15:00",
      state: {
        blockGroups: [buildGroup()],
        schedules: [buildSchedule()],
        activeState: { blocksAdvancedTo: toEpochMs("08:00") },
      },
    });
    expect(screen.getByText("2 h left")).toBeOnTheScreen();
    expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({
      now: 75,
    });
  });

  test("a tap block shows its elapsed time", async () => {
    await renderApp({ now: "05:20:30", state: buildBlockState() });
    expect(screen.getByText("1 h 20 min so far")).toBeOnTheScreen();
  });

  test("Unlock ends the block after a scan", async () => {
    const phone = await renderApp({ state: buildBlockState() });
    await phone.scanDock(hallDock, "Unlock");
    expect(phone.isAppShielded("Chatter")).toBe(false);
  });

  test("Stop ends a block that needs no dock", async () => {
    const phone = await renderApp({
      state: buildBlockState({}, buildGroup({ requireDockToUnlock: false })),
    });
    await pressButton("Stop");
    expect(phone.isAppShielded("Chatter")).toBe(false);
  });

  test("Emergency pass opens Pass Confirm", async () => {
    await renderApp({ state: buildBlockState() });
    await pressButton("Emergency pass");
    expect(
      screen.getByRole("heading", { name: "Emergency pass" }),
    ).toBeOnTheScreen();
  });

  test("a block that needs no dock offers no emergency pass", async () => {
    await renderApp({
      state: buildBlockState({}, buildGroup({ requireDockToUnlock: false })),
    });
    expect(screen.queryByRole("button", { name: "Emergency pass" })).toBeNull();
  });

  test("a group that iOS refused is not shown as blocked", async () => {
    await renderApp({
      state: buildBlockState(),
      faults: { failingCalls: ["screenTimeGate.applyShield"] },
    });
    expect(screen.getByText("iOS couldn’t block Social")).toBeOnTheScreen();
    expect(screen.queryByText(/is blocked/)).toBeNull();
  });

  test("unreadable groups leave the block visible", async () => {
    await renderApp({
      state: { ...buildBlockState(), unreadableKeys: ["blockGroups"] },
    });
    expect(screen.getByText("A group is blocked")).toBeOnTheScreen();
  });
});

describe("pause", () => {
  const pauses = [{ startMs: toEpochMs("04:56"), endMs: toEpochMs("05:01") }];

  test("a scan pauses the block for the chosen length", async () => {
    const phone = await renderApp({ state: buildBlockState() });
    await pressButton("Pause");
    await pressRadio("15 min");
    await phone.scanDock(hallDock);
    expect(screen.getByText("Social is paused")).toBeOnTheScreen();
    expect(screen.getByText("15:00 left")).toBeOnTheScreen();
  });

  test("Cancel starts no scan", async () => {
    const phone = await renderApp({ state: buildBlockState() });
    await pressButton("Pause");
    await pressButton("Cancel");
    expect(phone.countCalls("dockReader.scan")).toBe(0);
  });

  test("Resume shields the apps again", async () => {
    const phone = await renderApp({ state: buildBlockState({ pauses }) });
    await pressButton("Resume block");
    expect(phone.isAppShielded("Chatter")).toBe(true);
  });

  test("the card returns to blocked when the pause ends", async () => {
    const phone = await renderApp({ state: buildBlockState({ pauses }) });
    await phone.advanceBy(MINUTE_MS + SECOND_MS);
    expect(screen.getByText("Social is blocked")).toBeOnTheScreen();
  });

  test("is not offered without a paired dock", async () => {
    await renderApp({
      state: {
        ...buildBlockState({}, buildGroup({ requireDockToUnlock: false })),
        docks: [],
      },
    });
    expect(screen.queryByRole("button", { name: "Pause" })).toBeNull();
  });
});

describe("timer", () => {
  const timer = { kind: "timer", plannedEnd: toEpochMs("05:25") } as const;

  test("counts down each second", async () => {
    const phone = await renderApp({
      state: buildBlockState({ ...timer, groupId: null }),
    });
    await phone.advanceBy(2 * SECOND_MS);
    expect(screen.getByText("24:58 left")).toBeOnTheScreen();
  });

  test("Cancel timer ends a timer that needs no dock", async () => {
    const phone = await renderApp({ state: buildBlockState(timer) });
    await pressButton("Cancel timer");
    expect(phone.isAppShielded("Chatter")).toBe(false);
  });

  test("cannot be paused", async () => {
    await renderApp({ state: buildBlockState(timer) });
    expect(screen.queryByRole("button", { name: "Pause" })).toBeNull();
  });

  test("its card opens the focus timer", async () => {
    await renderApp({ state: buildBlockState(timer) });
    await pressButton(/Focus timer · Social is blocked/);
    expect(
      screen.getByRole("heading", { name: "Focus timer" }),
    ).toBeOnTheScreen();
  });
});
