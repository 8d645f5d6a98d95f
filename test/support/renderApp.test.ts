import { screen } from "@testing-library/react-native";

import { renderApp } from "./renderApp";

test("the rendered app unmounts at a force quit and mounts at the next launch", async () => {
  const phone = await renderApp();

  await phone.closeApp();
  expect(screen.toJSON()).toBeNull();
  await phone.openApp();

  expect(screen.getByLabelText("Alarms")).toBeOnTheScreen();
});
