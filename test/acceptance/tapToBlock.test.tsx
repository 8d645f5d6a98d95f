import { screen } from "@testing-library/react-native";

import { createSelection } from "../../dev/phone/selections";
import { buildGroup, hallDock } from "../support/builders";
import { openTab } from "../support/openTab";
import { renderApp } from "../support/renderApp";

test("check 7: a scan from Home shields the default group’s app and blocks app removal", async () => {
  const selection = createSelection({ apps: ["Chatter"] });
  const phone = await renderApp({
    state: { blockGroups: [buildGroup({ selection })] },
  });
  expect(phone.isAppShielded("Chatter")).toBe(false);

  await openTab("Home");
  await phone.scanDock(hallDock, "Tap dock to block/unblock");

  expect(screen.getByText("Social is blocked")).toBeOnTheScreen();
  expect(phone.isAppShielded("Chatter")).toBe(true);
  expect(phone.canRemoveApps()).toBe(false);
});
