import { act, fireEvent, screen } from "@testing-library/react-native";

import type { TabParamList } from "../../src/hooks/routes";
import { getButton } from "./controls";

const TAB_TRANSITION_MS = 100;

export async function openTab(name: keyof TabParamList): Promise<void> {
  const tab = getButton(name);
  // Paper's bar ignores touches until its first layout, which Jest never reports.
  await fireEvent(screen.getByTestId("bottom-navigation-bar"), "layout", {
    nativeEvent: { layout: { width: 390, height: 80 } },
  });
  await fireEvent.press(tab);
  await act(() => jest.advanceTimersByTime(TAB_TRANSITION_MS));
}
