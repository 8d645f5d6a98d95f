import { screen, userEvent } from "@testing-library/react-native";

import type { RenderedPhone } from "./renderApp";

/** Lets the work that the press starts settle, without waiting for an open sheet. */
export async function pressButton(phone: RenderedPhone, name: string | RegExp) {
  await userEvent.press(screen.getByRole("button", { name }));
  await phone.settle();
}
