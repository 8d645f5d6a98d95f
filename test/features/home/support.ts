import { screen, userEvent } from "@testing-library/react-native";

export const DOCK_BUTTON = "Tap dock to block/unblock";

export function pressButton(name: string | RegExp) {
  return userEvent.press(screen.getByRole("button", { name }));
}
