import { fireEvent } from "@testing-library/react-native";

import { PASS_HOLD_MS } from "../../src/core/passes/passes";
import { enterText, getButton, pressButton } from "./controls";
import type { RenderedPhone } from "./renderApp";

export function getHoldButton() {
  return getButton("Hold for 10 seconds to use a pass");
}

export function openPassConfirm() {
  return pressButton(/Emergency pass/);
}

export function typeReason(reason: string) {
  return enterText("Why do you need it?", reason);
}

/** Presses the hold button for `durationMs`, and does not release it. */
export async function holdButton(
  phone: RenderedPhone,
  durationMs = PASS_HOLD_MS,
) {
  await fireEvent(getHoldButton(), "pressIn");
  await phone.advanceBy(durationMs);
}
