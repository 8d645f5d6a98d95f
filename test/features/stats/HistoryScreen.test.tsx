import { screen } from "@testing-library/react-native";

import {
  buildEndedSession,
  buildPassUse,
  buildWakeEvent,
  type StateOverrides,
} from "../../support/builders";
import { pressButton, pressRadio } from "../../support/controls";
import { DAY_MS, toEpochMs } from "../../support/time";
import { renderStats } from "./support";

async function renderHistory(state: StateOverrides) {
  await renderStats({ state: { sessions: [buildEndedSession()], ...state } });
  await pressButton(/^History/);
}

function listTexts(pattern: RegExp) {
  return screen.getAllByText(pattern).map(({ children }) => children[0]);
}

test("mornings list each outcome, newest first", async () => {
  const firedAt = toEpochMs("06:00");
  await renderHistory({
    wakeEvents: [
      buildWakeEvent({
        firedAt: firedAt - 4 * DAY_MS,
        method: "missed",
        label: "",
      }),
      buildWakeEvent({ firedAt: firedAt - 2 * DAY_MS, method: "stop" }),
      buildWakeEvent({ firedAt: firedAt - 3 * DAY_MS, method: "pass" }),
      buildWakeEvent({ firedAt: firedAt - DAY_MS, earlyDismissal: true }),
      buildWakeEvent(),
    ],
  });
  expect(listTexts(/^(Up (at|before)|Stopped|Ended|Missed)/)).toEqual([
    "Up at the dock in 1 min",
    "Up before the alarm",
    "Stopped in 1 min",
    "Ended with a pass",
    "Missed",
  ]);
});

test("a long history renders only its first rows", async () => {
  const wakeEvents = Array.from({ length: 500 }, (_item, index) =>
    buildWakeEvent({ firedAt: toEpochMs("06:00") - (500 - index) * DAY_MS }),
  );
  await renderHistory({ wakeEvents });
  expect(screen.getAllByText("Morning run").length).toBeLessThan(50);
});

test("passes list their reasons, newest first", async () => {
  await renderHistory({
    passUses: [
      buildPassUse(),
      buildPassUse({
        id: "pass-2",
        usedAt: toEpochMs("08:00"),
        reason: "Staying {{late}}",
      }),
    ],
  });
  await pressRadio("Passes");
  expect(listTexts(/^Staying/)).toEqual([
    "Staying {{late}}",
    "Staying at a hotel",
  ]);
});

test("a revocation says that it used no pass", async () => {
  await renderHistory({
    passUses: [buildPassUse({ isRevocation: true, reason: "system" })],
  });
  await pressRadio("Passes");
  expect(
    screen.getByText("A block ended, and no pass was used."),
  ).toBeOnTheScreen();
});

test.each([
  ["Mornings", "No mornings yet"],
  ["Passes", "No passes used"],
])("empty %s says so", async (segment, title) => {
  await renderHistory({});
  await pressRadio(segment);
  expect(screen.getByText(title)).toBeOnTheScreen();
});
