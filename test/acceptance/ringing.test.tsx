import { screen } from "@testing-library/react-native";

import { deskDock, hallDock } from "../support/builders";
import {
  listButtonNames,
  renderRingingApp,
  SCAN_ERROR,
} from "../support/ringingScreen";

test("check 4: no control in the app ends a dock alarm", async () => {
  await renderRingingApp();

  expect(listButtonNames()).toEqual(["Scan dock", "Emergency pass"]);
});

test("check 5: the wrong dock shows the error and ringing continues", async () => {
  const phone = await renderRingingApp();

  await phone.scanDock(deskDock);

  expect(screen.getByText(SCAN_ERROR)).toBeOnTheScreen();
  expect(phone.isAudible("app")).toBe(true);
});

test("check 6: the right dock stops ringing and records a dock dismissal", async () => {
  const phone = await renderRingingApp();

  await phone.scanDock(hallDock);

  expect(phone.isAudible()).toBe(false);
  expect(phone.readStored("wakeEvents")).toMatchObject([{ method: "dock" }]);
});
