import { screen } from "@testing-library/react-native";

import { buildWakeEvent } from "../support/builders";
import { pressRadio } from "../support/controls";
import { openTab } from "../support/openTab";
import { renderApp } from "../support/renderApp";
import { toEpochMs } from "../support/time";

test("check 12: three dock dismissals and one missed alarm are a wake rate of 75%", async () => {
  const wakeEvents = [
    buildWakeEvent({ firedAt: toEpochMs("2027-01-05 06:00") }),
    buildWakeEvent({
      firedAt: toEpochMs("2027-01-06 06:00"),
      method: "missed",
    }),
    buildWakeEvent({ firedAt: toEpochMs("2027-01-07 06:00") }),
    buildWakeEvent({ firedAt: toEpochMs("2027-01-08 06:00") }),
  ];
  await renderApp({ state: { wakeEvents } });

  await openTab("Stats");
  await pressRadio("7 days");

  expect(screen.getByText("75%")).toBeOnTheScreen();
});
