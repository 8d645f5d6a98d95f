import { screen, userEvent } from "@testing-library/react-native";

import { buildAlarm, deskDock, hallDock } from "../../support/builders";
import { getButton, pressButton } from "../../support/controls";
import type { RenderedPhone } from "../../support/renderApp";
import {
  hallAlarm,
  renderRingingApp,
  SCAN_ERROR,
} from "../../support/ringingScreen";
import { toEpochMs } from "../../support/time";

function getLastInteractionAt(phone: RenderedPhone) {
  return phone.readStored("activeState").ringingOccurrences[0]
    ?.lastInteractionAt;
}

test.each(["cancelled", "timeout", "unreadable"] as const)(
  "a scan that fails as %s shows the error with a haptic",
  async (failure) => {
    const phone = await renderRingingApp();

    await pressButton("Scan dock");
    await phone.failScan(failure);

    expect(screen.getByRole("alert")).toHaveTextContent(SCAN_ERROR);
    expect(phone.device.lastHaptic).toBe("error");
  },
);

test("an unsupported reader adds its cause to the error", async () => {
  await renderRingingApp({}, { settings: { isNfcSupported: false } });

  await pressButton("Scan dock");

  expect(screen.getByText(SCAN_ERROR)).toBeOnTheScreen();
  expect(
    screen.getByText("This iPhone can’t read NFC tags."),
  ).toBeOnTheScreen();
});

test("the next scan clears the error", async () => {
  const phone = await renderRingingApp();
  await phone.scanDock(deskDock);

  await pressButton("Scan dock");

  expect(screen.queryByText(SCAN_ERROR)).toBeNull();
});

test("a double tap starts one scan", async () => {
  const phone = await renderRingingApp();
  const button = getButton("Scan dock");

  await userEvent.press(button);
  await userEvent.press(button);

  expect(phone.countCalls("dockReader.scan")).toBe(1);
});

test("the start of a scan is an interaction", async () => {
  const phone = await renderRingingApp();
  await phone.advanceTo("06:10");

  await pressButton("Scan dock");

  expect(getLastInteractionAt(phone)).toBe(toEpochMs("06:10"));
});

test("the failure of a scan is an interaction", async () => {
  const phone = await renderRingingApp();
  await pressButton("Scan dock");

  await phone.advanceTo("06:01");

  expect(getLastInteractionAt(phone)).toBe(toEpochMs("06:01"));
});

test("a scan that ends one of two alarms sends the sleeper to the other dock", async () => {
  const deskAlarm = buildAlarm({
    id: "alarm-2",
    acceptedDockIds: [deskDock.id],
  });
  const phone = await renderRingingApp({ alarms: [hallAlarm, deskAlarm] });

  await phone.scanDock(hallDock);

  expect(screen.getByText(/^That ended one alarm/)).toBeOnTheScreen();
  expect(screen.getByText("Get up and go to Desk")).toBeOnTheScreen();
  expect(phone.isAudible("app")).toBe(true);
});

test("an accepted scan silences the alarm even if the write fails", async () => {
  const phone = await renderRingingApp();
  phone.faults.failingCalls = ["keyValueStore.setMany"];

  await phone.scanDock(hallDock);

  expect(phone.isAudible()).toBe(false);
});
