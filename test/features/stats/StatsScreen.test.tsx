import { screen } from "@testing-library/react-native";

import * as statsModule from "../../../src/core/stats/computeStats";
import {
  buildActiveSession,
  buildEndedSession,
  buildGroup,
  buildPassUse,
  buildWakeEvent,
} from "../../support/builders";
import { getButton, pressButton, pressRadio } from "../../support/controls";
import { openTab } from "../../support/openTab";
import { HOUR_MS, MINUTE_MS, toEpochMs } from "../../support/time";
import { renderStats } from "./support";

const wakeEvents = [
  buildWakeEvent({ firedAt: toEpochMs("2026-12-20 06:00"), method: "missed" }),
  buildWakeEvent(),
];
const sessions = [
  buildEndedSession({
    startedAt: toEpochMs("2027-01-09 09:00"),
    endedAt: toEpochMs("2027-01-09 12:30"),
  }),
];
const activeBlock = {
  blockGroups: [buildGroup()],
  activeState: { sessions: [buildActiveSession()] },
};

afterEach(() => jest.restoreAllMocks());

describe("figures", () => {
  test("the week shows the time to dismissal, the passes and the streak", async () => {
    await renderStats({ state: { wakeEvents, passUses: [buildPassUse()] } });
    expect(screen.getByLabelText("Ring to dismissal, 1 min")).toBeOnTheScreen();
    expect(screen.getByLabelText("Passes used, 1")).toBeOnTheScreen();
    expect(screen.getByText("Streak: 1 alarm")).toBeOnTheScreen();
  });

  test("30 days includes older alarms", async () => {
    await renderStats({ state: { wakeEvents } });
    await pressRadio("30 days");
    expect(screen.getByText("Up for 1 of 2 alarms")).toBeOnTheScreen();
  });

  test("without alarms both wake figures are a dash", async () => {
    await renderStats({ state: { sessions } });
    expect(screen.getAllByText("–")).toHaveLength(2);
  });

  test("the header's button opens Settings", async () => {
    await renderStats();
    await pressButton("Settings");
    expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
  });
});

describe("chart", () => {
  test("has a text summary", async () => {
    await renderStats({ state: { sessions } });
    expect(
      screen.getByLabelText(
        "Hours blocked: 0.5 a day on average. The most was 3 h 30 min, on Saturday, January 9.",
      ),
    ).toBeOnTheScreen();
  });

  test("a tap on a bar shows its value", async () => {
    await renderStats({ state: { sessions } });
    await pressButton(/January 9/);
    expect(
      screen.getByText("Saturday, January 9 · 3 h 30 min"),
    ).toBeOnTheScreen();
  });

  test("buttons step through the days of a month", async () => {
    await renderStats({ state: { sessions } });
    await pressRadio("30 days");
    await pressButton("Previous day");
    await pressButton("Previous day");
    await pressButton("Next day");
    expect(screen.getByText("Sunday, January 10 · 0 min")).toBeOnTheScreen();
  });
});

describe("refresh", () => {
  test("the period moves at midnight", async () => {
    const phone = await renderStats({
      now: "2027-01-17 23:59",
      state: { wakeEvents },
    });
    await phone.advanceBy(2 * MINUTE_MS);
    expect(screen.getByText("No alarms rang in these days")).toBeOnTheScreen();
  });

  test("an active block is counted again on foreground", async () => {
    const phone = await renderStats({ state: activeBlock });
    await phone.backgroundApp();
    await phone.advanceBy(HOUR_MS);
    await phone.openApp();
    expect(getButton("Monday, January 11 · 9 h")).toBeOnTheScreen();
  });

  test("passing time and an unrelated state change compute nothing", async () => {
    const phone = await renderStats({ state: activeBlock });
    const computeStats = jest.spyOn(statsModule, "computeStats");
    await phone.advanceBy(10 * MINUTE_MS);
    await phone.setTimeZone("Europe/Paris");
    expect(computeStats).not.toHaveBeenCalled();
  });
});

describe("unavailable history", () => {
  test("unreadable history is not shown as empty", async () => {
    await renderStats({ state: { unreadableKeys: ["sessions"] } });
    expect(screen.getByText("History unavailable")).toBeOnTheScreen();
  });

  test("the figures appear after a successful retry", async () => {
    const phone = await renderStats({
      state: { wakeEvents, unreadableKeys: ["wakeEvents"] },
    });
    phone.faults.unreadableKeys = [];
    await pressButton("Try again");
    expect(screen.getByText("100%")).toBeOnTheScreen();
  });

  test("a history that is still loading shows a spinner", async () => {
    const phone = await renderStats();
    await phone.closeApp();
    const { entries } = phone.storage;
    jest
      .spyOn(phone.storage, "getItem")
      .mockImplementation((key) =>
        key === "wakeEvents"
          ? new Promise(() => {})
          : Promise.resolve(entries[key] ?? null),
      );
    await phone.openApp();
    await openTab("Stats");
    expect(
      screen.getByRole("progressbar", { name: "Loading" }),
    ).toBeOnTheScreen();
  });
});
