import { screen } from "@testing-library/react-native";

import {
  buildAlarm,
  buildDock,
  buildOccurrence,
  deskDock,
  hallDock,
} from "../../support/builders";
import { enterText, getButton, pressButton } from "../../support/controls";
import { renderApp } from "../../support/renderApp";
import {
  hallAlarm,
  listButtonNames,
  renderRingingApp,
} from "../../support/ringingScreen";
import { toEpochMs } from "../../support/time";

const plainAlarm = buildAlarm({
  id: "plain",
  label: "Tea",
  requireDock: false,
});

test("shows the date, the label and the current time", async () => {
  const phone = await renderRingingApp();

  await phone.advanceTo("06:03");

  expect(screen.getByText("Monday, January 11")).toBeOnTheScreen();
  expect(
    screen.getByRole("heading", { name: "Morning run" }),
  ).toBeOnTheScreen();
  expect(screen.getByText("6:03")).toBeOnTheScreen();
});

test.each([
  ["Hall", [hallDock, deskDock], ["hall"]],
  ["Hall or Desk", [hallDock, deskDock], ["hall", "desk"]],
  ["any dock", [hallDock, deskDock], []],
  ["<b>Den</b> {{x}}", [buildDock({ name: "<b>Den</b> {{x}}" })], []],
])("sends the sleeper to %s", async (expectedNames, docks, acceptedDockIds) => {
  await renderRingingApp({ docks, alarms: [buildAlarm({ acceptedDockIds })] });

  expect(
    screen.getByText(`Get up and go to ${expectedNames}`),
  ).toBeOnTheScreen();
});

test("a plain alarm offers Stop instead of a scan", async () => {
  await renderRingingApp({ alarms: [plainAlarm] });

  expect(listButtonNames()).toEqual(["Stop", "Emergency pass"]);
});

test("Stop ends a plain alarm and uncovers Home", async () => {
  const phone = await renderRingingApp({ alarms: [plainAlarm] });

  await pressButton("Stop");

  expect(phone.readStored("wakeEvents")).toMatchObject([{ method: "stop" }]);
  expect(getButton("Settings")).toBeOnTheScreen();
});

test("a plain alarm has no Stop while a dock alarm rings with it", async () => {
  await renderRingingApp({ alarms: [plainAlarm, hallAlarm] });

  expect(listButtonNames()).toEqual(["Scan dock", "Emergency pass"]);
  expect(screen.getByText("Also ringing: Tea")).toBeOnTheScreen();
});

test("the system Stop does not give a plain and a dock alarm a Stop button", async () => {
  const phone = await renderApp({ state: { alarms: [plainAlarm, hallAlarm] } });
  await phone.closeApp();
  await phone.advanceTo("06:00");
  await phone.pressSystemStop();
  await phone.advanceTo("06:00:15");

  await phone.openApp();

  expect(listButtonNames()).toEqual(["Scan dock", "Emergency pass"]);
});

test("Ringing is the first screen after a force quit", async () => {
  const phone = await renderRingingApp();
  await phone.advanceTo("06:01");
  await phone.closeApp();
  await phone.advanceTo("06:05");

  await phone.openApp();

  expect(listButtonNames()).toEqual(["Scan dock", "Emergency pass"]);
  expect(phone.readStored("activeState").ringingOccurrences).toMatchObject([
    { firedAt: toEpochMs("06:00") },
  ]);
});

test.each([
  ["timer", true, "Focus timer", "Time’s up. Go to Hall"],
  ["test", false, "Test alarm", "This is how your alarm will ring"],
] as const)(
  "names a ringing %s",
  async (source, requireDock, title, prompt) => {
    const ringingOccurrences = [
      buildOccurrence({ source, requireDock, label: "" }),
    ];
    await renderApp({
      now: "06:00",
      state: { activeState: { ringingOccurrences } },
    });

    expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
    expect(screen.getByText(prompt)).toBeOnTheScreen();
  },
);

test("a half-filled form survives an alarm", async () => {
  const phone = await renderApp({
    now: "05:59:59",
    state: { alarms: [plainAlarm] },
  });
  for (const name of ["Settings", /^Docks/, "Hall", /^Name/]) {
    await pressButton(name);
  }
  await enterText("Dock name", "Front ha");

  await phone.advanceTo("06:00");
  expect(screen.queryByLabelText("Dock name")).toBeNull();
  await pressButton("Stop");

  expect(screen.getByLabelText("Dock name")).toHaveDisplayValue("Front ha");
});
