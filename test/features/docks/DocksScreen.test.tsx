import { screen } from "@testing-library/react-native";

import {
  buildAlarm,
  buildDock,
  buildGroup,
  deskDock,
  hallDock,
} from "../../support/builders";
import { getButton, pressButton } from "../../support/controls";
import { renderDocks, saveDockName } from "../../support/docksScreen";
import { renderApp } from "../../support/renderApp";

test("lists each dock with its pairing date", async () => {
  await renderDocks();

  expect(getButton("Hall")).toHaveTextContent(/Paired Jan(uary)? 1, 2027/);
});

test("counts only the dock alarms that accept a dock", async () => {
  const alarms = [
    buildAlarm({ id: "any-dock" }),
    buildAlarm({ id: "desk-only", acceptedDockIds: [deskDock.id] }),
    buildAlarm({ id: "plain", requireDock: false }),
  ];
  await renderDocks({ state: { docks: [hallDock, deskDock], alarms } });

  expect(getButton("Hall")).toHaveTextContent(/Ends 1 alarm/);
  expect(getButton("Desk")).toHaveTextContent(/Ends 2 alarms/);
});

test.each([
  [null, /Blocks Social/],
  ["games", /Blocks Games/],
])("a dock with groupId %p reads %p", async (groupId, expectedText) => {
  const blockGroups = [
    buildGroup(),
    buildGroup({ id: "games", name: "Games" }),
  ];
  await renderDocks({
    state: { docks: [{ ...hallDock, groupId }], blockGroups },
  });

  expect(getButton("Hall")).toHaveTextContent(expectedText);
});

test("explains docks while none is paired", async () => {
  await renderDocks({ state: { docks: [] } });

  expect(screen.getByText("No docks yet")).toBeOnTheScreen();
});

test("names the limit and disables pairing at 20 docks", async () => {
  const docks = Array.from({ length: 20 }, (_, index) =>
    buildDock({ id: `dock-${index}` }),
  );
  await renderDocks({ state: { docks } });

  expect(screen.getByText(/up to 20 docks/)).toBeOnTheScreen();
  expect(getButton("Pair new dock")).toBeDisabled();
});

test("disables pairing on a phone without a tag reader", async () => {
  await renderDocks({ settings: { isNfcSupported: false } });

  expect(
    screen.getByText("This iPhone can’t read NFC tags."),
  ).toBeOnTheScreen();
  expect(getButton("Pair new dock")).toBeDisabled();
});

test("does not present unreadable docks as an empty list", async () => {
  await renderDocks({ state: { unreadableKeys: ["docks"] } });

  expect(screen.getByText("Some saved data can’t be read")).toBeOnTheScreen();
  expect(screen.queryByText("No docks yet")).toBeNull();
});

test("links to the help for a lost dock", async () => {
  await renderDocks();

  await pressButton("Lost a dock?");

  expect(screen.getByRole("heading", { name: "Help" })).toBeOnTheScreen();
});

describe("opened to pair a dock", () => {
  async function renderPairing() {
    const phone = await renderApp({ state: { docks: [] } });
    await pressButton(/^Tap dock to block/);
    return phone;
  }

  test("returns to the caller after pairing", async () => {
    const phone = await renderPairing();

    await phone.presentTag(hallDock.tagUid);
    await saveDockName("Hall");

    expect(getButton("Settings")).toBeOnTheScreen();
  });

  test("starts the scan only once", async () => {
    const phone = await renderPairing();

    await phone.failScan("cancelled");

    expect(phone.countCalls("dockReader.scan")).toBe(1);
  });
});
