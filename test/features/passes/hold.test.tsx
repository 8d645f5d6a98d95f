import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { getButton } from "../../support/controls";
import {
  getHoldButton,
  holdButton,
  openPassConfirm,
  typeReason,
} from "../../support/passScreen";
import { renderRingingApp } from "../../support/ringingScreen";
import { SECOND_MS } from "../../support/time";

async function renderWithReason() {
  const phone = await renderRingingApp();
  await openPassConfirm();
  await typeReason("  Staying at a hotel ");
  return phone;
}

test("ten seconds of holding end the alarm and log the trimmed reason", async () => {
  const phone = await renderWithReason();

  await holdButton(phone);

  expect(phone.isAudible()).toBe(false);
  expect(phone.readStored("passUses")).toMatchObject([
    { reason: "Staying at a hotel" },
  ]);
});

test("shows the remaining seconds", async () => {
  const phone = await renderWithReason();

  await holdButton(phone, 6 * SECOND_MS);

  expect(screen.getByText("4")).toBeOnTheScreen();
  expect(screen.getByText("Keep holding")).toBeOnTheScreen();
});

test("releasing early resets the hold", async () => {
  const phone = await renderWithReason();
  await holdButton(phone, 9 * SECOND_MS);

  await fireEvent(getHoldButton(), "pressOut");
  await phone.advanceBy(5 * SECOND_MS);
  await holdButton(phone, 9 * SECOND_MS);

  expect(phone.readStored("passUses")).toEqual([]);
});

test("the hold does not complete in the background", async () => {
  const phone = await renderWithReason();
  await holdButton(phone, 5 * SECOND_MS);

  await phone.backgroundApp();
  await phone.advanceBy(10 * SECOND_MS);

  expect(phone.readStored("passUses")).toEqual([]);
});

test("leaving the foreground between two ticks resets the hold", async () => {
  const phone = await renderWithReason();
  await holdButton(phone, 5 * SECOND_MS);

  await phone.backgroundApp();
  await phone.openApp();
  await phone.advanceBy(10 * SECOND_MS);

  expect(phone.readStored("passUses")).toEqual([]);
});

test("setting the clock forward does not shorten the hold", async () => {
  const phone = await renderWithReason();
  await holdButton(phone, SECOND_MS);

  await phone.setClock("06:05");
  await phone.advanceBy(SECOND_MS);

  expect(screen.getByText("8")).toBeOnTheScreen();
});

test("the keyboard does not interrupt the hold", async () => {
  const phone = await renderWithReason();
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
  await holdButton(phone, 2 * SECOND_MS);

  for (const eventName of ["keyboardWillShow", "keyboardWillHide"]) {
    await act(() => DeviceEventEmitter.emit(eventName, { endCoordinates }));
    await phone.advanceBy(4 * SECOND_MS);
  }

  expect(phone.readStored("passUses")).toHaveLength(1);
});

describe("with assistive technology", () => {
  test.each(["accessibilityTap", "accessibilityAction"])(
    "%s spends the pass after ten seconds without a hold",
    async (eventName) => {
      const phone = await renderWithReason();

      await fireEvent(getHoldButton(), eventName);
      await phone.advanceBy(9 * SECOND_MS);
      expect(phone.readStored("passUses")).toEqual([]);
      await phone.advanceBy(SECOND_MS);

      expect(phone.readStored("passUses")).toHaveLength(1);
    },
  );

  test.each(["accessibilityTap", "pressIn"])(
    "%s cancels the countdown",
    async (eventName) => {
      const phone = await renderWithReason();
      await fireEvent(getHoldButton(), "accessibilityTap");

      await fireEvent(getButton("Cancel countdown"), eventName);
      await phone.advanceBy(10 * SECOND_MS);

      expect(phone.readStored("passUses")).toEqual([]);
    },
  );

  test("editing the reason cancels the countdown", async () => {
    const phone = await renderWithReason();
    await fireEvent(getHoldButton(), "accessibilityTap");

    await typeReason("Another reason");
    await phone.advanceBy(10 * SECOND_MS);

    expect(phone.readStored("passUses")).toEqual([]);
  });
});
