import { setTimeout } from "node:timers/promises";

import { act, fireEvent, screen } from "@testing-library/react-native";

import type { TabParamList } from "../../src/hooks/routes";

/** Longer than each of the two timeouts of a tab transition. */
const TRANSITION_STEP_MS = 40;

export async function openTab(name: keyof TabParamList): Promise<void> {
  const tab = screen.getByRole("button", { name });
  // Paper's bar ignores touches until its first layout, which Jest never reports.
  await fireEvent(screen.getByTestId("bottom-navigation-bar"), "layout", {
    nativeEvent: { layout: { width: 390, height: 80 } },
  });
  await fireEvent.press(tab);
  // The navigator updates its state after two chained real timeouts, which would
  // otherwise fire outside `act`.
  await act(async () => {
    await setTimeout(TRANSITION_STEP_MS);
    await setTimeout(TRANSITION_STEP_MS);
  });
}
