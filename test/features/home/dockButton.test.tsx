import { screen } from "@testing-library/react-native";

import {
  buildActiveSession,
  buildDock,
  buildGroup,
  buildSchedule,
  deskDock,
  hallDock,
} from "../../support/builders";
import { getButton, pressButton } from "../../support/controls";
import type { PhoneOptions } from "../../support/createPhoneSeed";
import { renderApp } from "../../support/renderApp";
import { SECOND_MS, toEpochMs } from "../../support/time";
import { DOCK_BUTTON } from "./support";

const blockGroups = [buildGroup(), buildGroup({ id: "games", name: "Games" })];
const socialSession = buildActiveSession();
const gamesSession = buildActiveSession({ id: "session-2", groupId: "games" });
const gamesDock = { ...deskDock, groupId: "games" };
const ids = ["a", "b", "c", "d"];

test.each<[string, PhoneOptions]>([
  ["Blocks Social · 2 apps", { state: { blockGroups } }],
  [
    "Hall blocks Social · Desk blocks Games",
    { state: { blockGroups, docks: [hallDock, gamesDock] } },
  ],
  [
    "Blocks the group of the dock you scan",
    {
      state: {
        blockGroups,
        docks: [gamesDock, ...ids.map((id) => buildDock({ id, tagUid: id }))],
      },
    },
  ],
  [
    "Unblocks Social",
    { state: { blockGroups, activeState: { sessions: [socialSession] } } },
  ],
  [
    "Unblocks Social until 9:00 AM tomorrow",
    { now: "14:00", state: { blockGroups, schedules: [buildSchedule()] } },
  ],
  [
    "Unblocks Social and Games Social locks again at 9:00 AM today",
    {
      state: {
        blockGroups,
        schedules: [buildSchedule()],
        activeState: { sessions: [socialSession, gamesSession] },
      },
    },
  ],
  [
    "Unblocks all 4 groups",
    {
      state: {
        blockGroups: ids.map((id) => buildGroup({ id })),
        activeState: {
          sessions: ids.map((id) => buildActiveSession({ id, groupId: id })),
        },
      },
    },
  ],
  [
    "Ends the timer and unblocks Social",
    {
      state: {
        blockGroups,
        activeState: {
          sessions: [
            buildActiveSession({
              kind: "timer",
              plannedEnd: toEpochMs("06:00"),
            }),
          ],
        },
      },
    },
  ],
  [
    "Unavailable until your saved data can be read",
    { state: { unreadableKeys: ["docks"] } },
  ],
  ["This iPhone can’t read docks", { settings: { isNfcSupported: false } }],
])("the caption says beforehand: %s", async (caption, options) => {
  await renderApp(options);
  expect(screen.getByText(caption)).toBeOnTheScreen();
});

test("without a dock the button starts pairing", async () => {
  await renderApp({ state: { docks: [] } });
  expect(screen.getByText("Pair a dock to start")).toBeOnTheScreen();
  await pressButton(DOCK_BUTTON);
  expect(screen.getByRole("heading", { name: "Docks" })).toBeOnTheScreen();
});

test("without a group the button opens the group editor", async () => {
  await renderApp();
  await pressButton(DOCK_BUTTON);
  expect(screen.getByRole("heading", { name: "New group" })).toBeOnTheScreen();
});

test("a group that lost its apps opens in the group editor", async () => {
  await renderApp({
    state: { blockGroups: [buildGroup({ selection: null })] },
  });
  await pressButton(DOCK_BUTTON);
  expect(screen.getByRole("heading", { name: "Social" })).toBeOnTheScreen();
});

test("without Screen Time access the button requests it", async () => {
  await renderApp({
    state: { blockGroups },
    permissions: { screenTime: "notDetermined" },
  });
  await pressButton(DOCK_BUTTON);
  expect(screen.getByText("Blocks Social · 2 apps")).toBeOnTheScreen();
});

test("the button is busy while it scans", async () => {
  await renderApp({ state: { blockGroups } });
  await pressButton(DOCK_BUTTON);
  expect(getButton(DOCK_BUTTON)).toBeBusy();
});

test("a scan ends every active block", async () => {
  const phone = await renderApp({
    state: {
      blockGroups,
      activeState: { sessions: [socialSession, gamesSession] },
    },
  });
  await phone.scanDock(hallDock, DOCK_BUTTON);
  expect(screen.queryByText(/is blocked/)).toBeNull();
});

test("an unknown tag blocks nothing", async () => {
  const phone = await renderApp({ state: { blockGroups } });
  await phone.scanDock(deskDock, DOCK_BUTTON);
  expect(
    screen.getByText("Not an accepted dock — try again"),
  ).toBeOnTheScreen();
  expect(phone.isAppShielded("Chatter")).toBe(false);
});

describe("the check mark", () => {
  const queryCheckMark = () =>
    screen.queryByTestId("dock-check", { includeHiddenElements: true });

  test("appears after a successful scan", async () => {
    const phone = await renderApp({ state: { blockGroups } });
    await phone.scanDock(hallDock, DOCK_BUTTON);
    expect(queryCheckMark()).not.toBeNull();
  });

  test("disappears by itself", async () => {
    const phone = await renderApp({ state: { blockGroups } });
    await phone.scanDock(hallDock, DOCK_BUTTON);
    await phone.advanceBy(4 * SECOND_MS);
    expect(queryCheckMark()).toBeNull();
  });

  test("does not appear after a rejected scan", async () => {
    const phone = await renderApp({ state: { blockGroups } });
    await phone.scanDock(deskDock, DOCK_BUTTON);
    await pressButton("Cancel");
    expect(queryCheckMark()).toBeNull();
  });
});
