import { screen } from "@testing-library/react-native";

import { hallDock } from "../../support/builders";
import { getButton, pressButton } from "../../support/controls";
import { renderRingingApp, SCAN_ERROR } from "../../support/ringingScreen";

const BANNER_TITLE = "Some saved data can’t be read";

/** Relaunches the ringing app with a corrupt docks value. */
async function renderWithCorruptDocks() {
  const phone = await renderRingingApp();
  const validDocks = phone.storage.entries.docks!;
  await phone.closeApp();
  phone.storage.entries.docks = "{corrupt";
  await phone.openApp();
  return { phone, validDocks };
}

test("unreadable docks show the banner", async () => {
  await renderWithCorruptDocks();

  expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
});

test("unreadable docks do not lift the dock requirement", async () => {
  await renderWithCorruptDocks();

  expect(screen.getByText("Get up and go to your dock")).toBeOnTheScreen();
});

test("a corrupt value is not overwritten", async () => {
  const { phone } = await renderWithCorruptDocks();

  expect(phone.storage.entries.docks).toBe("{corrupt");
});

test("a scan reports the storage error instead of a wrong dock", async () => {
  const { phone } = await renderWithCorruptDocks();

  await phone.scanDock(hallDock);

  expect(screen.getByText(/^Some of your saved data/)).toBeOnTheScreen();
  expect(screen.queryByText(SCAN_ERROR)).toBeNull();
});

describe("after a successful retry", () => {
  async function renderAfterRetry() {
    const { phone, validDocks } = await renderWithCorruptDocks();
    phone.storage.entries.docks = validDocks;
    await pressButton("Try again");
    return phone;
  }

  test("the banner is removed", async () => {
    await renderAfterRetry();

    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });

  test("the dock ends the alarm", async () => {
    const phone = await renderAfterRetry();

    await phone.scanDock(hallDock);

    expect(phone.isAudible()).toBe(false);
  });
});

test("Start over appears only after a retry has failed", async () => {
  await renderWithCorruptDocks();
  expect(screen.queryByText("Start over")).toBeNull();

  await pressButton("Try again");

  expect(getButton("Start over")).toBeOnTheScreen();
});

describe("after Start over", () => {
  async function renderAfterReset() {
    const { phone } = await renderWithCorruptDocks();
    await pressButton("Try again");
    await pressButton("Start over");
    await pressButton("Start over");
    await phone.settle();
    return phone;
  }

  test("the unreadable value has a backup", async () => {
    const phone = await renderAfterReset();

    expect(phone.readStored("docks")).toEqual([]);
    expect(Object.values(phone.storage.entries)).toContain("{corrupt");
  });

  test("the alarm can be stopped, because no dock is left", async () => {
    const phone = await renderAfterReset();

    await pressButton("Stop");

    expect(phone.isAudible()).toBe(false);
  });
});

test("cancelling Start over keeps the unreadable value", async () => {
  const { phone } = await renderWithCorruptDocks();
  await pressButton("Try again");
  await pressButton("Start over");

  await pressButton("Cancel");

  expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
  expect(phone.storage.entries.docks).toBe("{corrupt");
});
