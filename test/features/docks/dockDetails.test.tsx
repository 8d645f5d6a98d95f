import { screen } from "@testing-library/react-native";

import {
  buildActiveSession,
  buildAlarm,
  buildGroup,
  deskDock,
  hallDock,
  type StateOverrides,
} from "../../support/builders";
import { getButton, pressButton, pressRadio } from "../../support/controls";
import { renderDocks, saveDockName } from "../../support/docksScreen";
import { toEpochMs } from "../../support/time";

async function renderHallDetails(state: StateOverrides = {}) {
  const phone = await renderDocks({ state });
  await pressButton("Hall");
  return phone;
}

test("a new name appears in the list", async () => {
  await renderHallDetails();

  await pressButton("Name, Hall");
  await saveDockName("Kitchen");
  await pressButton("Back");

  expect(getButton("Kitchen")).toBeOnTheScreen();
});

test("a 41-character name is refused at the field", async () => {
  const phone = await renderHallDetails();

  await pressButton("Name, Hall");
  await saveDockName("x".repeat(41));

  expect(screen.getByText("Use 40 characters or fewer.")).toBeOnTheScreen();
  expect(phone.readStored("docks")).toEqual([hallDock]);
});

test("cancelling the rename closes its prompt", async () => {
  await renderHallDetails();
  await pressButton("Name, Hall");

  await pressButton("Cancel");

  expect(screen.queryByLabelText("Dock name")).toBeNull();
});

test("a dock can block a group other than the default", async () => {
  const blockGroups = [
    buildGroup(),
    buildGroup({ id: "games", name: "Games" }),
  ];
  const phone = await renderHallDetails({ blockGroups });

  await pressButton("Blocks, Default group");
  await pressRadio("Games");

  expect(phone.readStored("docks")).toMatchObject([{ groupId: "games" }]);
});

test("scanning the dock unpairs it and returns to the list", async () => {
  const phone = await renderHallDetails();

  await pressButton("Unpair dock");
  await phone.presentTag(hallDock.tagUid);

  expect(screen.getByText("No docks yet")).toBeOnTheScreen();
});

test("scanning another dock unpairs nothing", async () => {
  const phone = await renderHallDetails({ docks: [hallDock, deskDock] });

  await pressButton("Unpair dock");
  await phone.presentTag(deskDock.tagUid);

  expect(
    screen.getByText("Not an accepted dock — try again"),
  ).toBeOnTheScreen();
  expect(phone.readStored("docks")).toHaveLength(2);
});

test("a failed write keeps the dock and says so", async () => {
  const phone = await renderHallDetails();
  phone.faults.unwritableKeys = ["docks"];

  await pressButton("Unpair dock");
  await phone.presentTag(hallDock.tagUid);

  expect(screen.getByText(/^That couldn’t be saved/)).toBeOnTheScreen();
  expect(phone.readStored("docks")).toEqual([hallDock]);
});

test("the refusal names every dependent before any scan", async () => {
  const timer = buildActiveSession({
    kind: "timer",
    groupId: null,
    plannedEnd: toEpochMs("05:30"),
    requireDockToCancel: true,
  });
  const phone = await renderHallDetails({
    alarms: [buildAlarm(), buildAlarm({ id: "alarm-2", hour: 7, label: "" })],
    blockGroups: [buildGroup()],
    activeState: { sessions: [timer] },
  });

  await pressButton("Unpair dock");

  for (const name of [
    "Morning run",
    "Alarm at 7:00 AM",
    "Social",
    "Focus timer",
  ]) {
    expect(screen.getByText(name)).toBeOnTheScreen();
  }
  expect(phone.countCalls("dockReader.scan")).toBe(0);
});
