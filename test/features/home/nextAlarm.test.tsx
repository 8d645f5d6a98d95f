import { screen } from "@testing-library/react-native";

import {
  buildAlarm,
  buildGroup,
  deskDock,
  hallDock,
} from "../../support/builders";
import { getButton, pressButton } from "../../support/controls";
import { renderApp } from "../../support/renderApp";
import { MINUTE_MS, SECOND_MS } from "../../support/time";

const state = { alarms: [buildAlarm()] };

describe("next alarm card", () => {
  test("shows the earliest alarm with its day and label", async () => {
    await renderApp({
      state: {
        alarms: [buildAlarm({ id: "late", hour: 9, label: "" }), buildAlarm()],
      },
    });
    expect(screen.getByText("6:00 AM")).toBeOnTheScreen();
    expect(screen.getByText("Today · Morning run")).toBeOnTheScreen();
  });

  test("counts down each minute", async () => {
    const phone = await renderApp({ state });
    await phone.advanceBy(MINUTE_MS);
    expect(screen.getByText("Next alarm · in 59 min")).toBeOnTheScreen();
  });

  test.each([
    [[], "Any dock"],
    [["desk"], "Desk"],
    [["hall", "desk"], "2 docks"],
  ])("labels the accepted docks %j as %s", async (acceptedDockIds, label) => {
    await renderApp({
      state: {
        docks: [hallDock, deskDock],
        alarms: [buildAlarm({ acceptedDockIds })],
      },
    });
    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  test("opens the alarm editor", async () => {
    await renderApp({ state });
    await pressButton(/Next alarm/);
    expect(
      screen.getByRole("heading", { name: "Edit alarm" }),
    ).toBeOnTheScreen();
  });

  test("announces tonight’s sleep block", async () => {
    const sleepBlock = { groupId: "social", bedtimeMin: 23 * 60, extraMin: 0 };
    await renderApp({
      now: "20:00",
      state: {
        alarms: [buildAlarm({ sleepBlock })],
        blockGroups: [buildGroup()],
      },
    });
    expect(
      screen.getByText("Sleep block: Social, from 11:00 PM today"),
    ).toBeOnTheScreen();
  });
});

describe("Test alarm", () => {
  test("counts down until it rings", async () => {
    const phone = await renderApp({ state });
    await pressButton("Test alarm");
    await phone.advanceBy(3 * SECOND_MS);
    expect(screen.getByText("Test rings in 0:57")).toBeOnTheScreen();
  });

  test("does not ring after it is cancelled", async () => {
    const phone = await renderApp({ state });
    await pressButton("Test alarm");
    await pressButton("Cancel test");
    await phone.advanceBy(2 * MINUTE_MS);
    expect(phone.isAudible()).toBe(false);
  });

  test("is refused just before a real alarm", async () => {
    await renderApp({ now: "05:58", state });
    await pressButton("Test alarm");
    expect(screen.getByText(/A real alarm is about to ring/)).toBeOnTheScreen();
  });
});

describe("Already up", () => {
  test("appears two hours before a dock alarm", async () => {
    const phone = await renderApp({ now: "03:59", state });
    expect(screen.queryByRole("button", { name: "Already up" })).toBeNull();
    await phone.advanceBy(MINUTE_MS);
    expect(getButton("Already up")).toBeOnTheScreen();
  });

  test("confirms the dismissal of a one-time alarm, whose card is gone", async () => {
    const phone = await renderApp({
      state: { alarms: [buildAlarm({ repeatDays: 0 })] },
    });
    await phone.scanDock(hallDock, "Already up");
    expect(screen.getByText(/Your 6:00 AM alarm won’t ring/)).toBeOnTheScreen();
  });

  test("closes its confirmation by itself", async () => {
    const phone = await renderApp({ state });
    await phone.scanDock(hallDock, "Already up");
    await phone.advanceBy(5 * SECOND_MS);
    expect(screen.getByText("Tomorrow · Morning run")).toBeOnTheScreen();
    expect(screen.queryByText("Up before your alarm")).toBeNull();
  });

  test("closes its confirmation on Done", async () => {
    const phone = await renderApp({ state });
    await phone.scanDock(hallDock, "Already up");
    await pressButton("Done");
    expect(screen.queryByText("Up before your alarm")).toBeNull();
  });

  test("refuses a dock that the alarm does not accept", async () => {
    const phone = await renderApp({
      state: {
        docks: [hallDock, deskDock],
        alarms: [buildAlarm({ acceptedDockIds: ["hall"] })],
      },
    });
    await phone.scanDock(deskDock, "Already up");
    await pressButton("Cancel");
    expect(screen.getByText("Today · Morning run")).toBeOnTheScreen();
  });
});
