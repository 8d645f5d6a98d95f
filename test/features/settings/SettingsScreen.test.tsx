import { screen } from "@testing-library/react-native";

import { darkColors, lightColors } from "../../../src/ui/theme/colors";
import { buildGroup } from "../../support/builders";
import { getButton, pressButton, pressRadio } from "../../support/controls";
import { openSettings } from "./support";

test.each(["Docks", "Sounds", "Permissions", "Help", "About"])(
  "the %s row opens its screen",
  async (name) => {
    await openSettings({}, new RegExp(`^${name}`));

    expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
  },
);

test("the Docks row counts the paired docks", async () => {
  await openSettings();

  expect(screen.getByText("1 paired")).toBeOnTheScreen();
});

test("the Permissions row names each missing permission", async () => {
  await openSettings({
    permissions: { notifications: "denied", screenTime: "notDetermined" },
  });

  expect(
    screen.getByText("Not allowed: Notifications and Screen Time"),
  ).toBeOnTheScreen();
});

test("choosing a default group saves it", async () => {
  const games = buildGroup({ id: "games", name: "Games" });
  const phone = await openSettings(
    { state: { blockGroups: [buildGroup(), games] } },
    "Default group, Social",
  );

  await pressRadio("Games");

  expect(phone.readStored("settings").defaultGroupId).toBe("games");
});

test("without a group, the default group row opens the group editor", async () => {
  await openSettings({}, "Default group, Create one");

  expect(getButton("Save")).toBeOnTheScreen();
});

test.each([
  ["Dark", "light", darkColors],
  ["Light", "dark", lightColors],
])("the %s appearance changes the theme", async (name, appearance, colors) => {
  await openSettings({ state: { settings: { appearance } } }, /^Appearance/);

  await pressRadio(name);

  expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({
    color: colors.onSurface,
  });
});

test("the appearance persists across a relaunch", async () => {
  const phone = await openSettings({}, /^Appearance/);
  await pressRadio("Dark");

  await phone.closeApp();
  await phone.openApp();
  await pressButton("Settings");

  expect(getButton("Appearance, Dark")).toBeOnTheScreen();
});

test("a failed write is reported and keeps the previous value", async () => {
  const phone = await openSettings({}, /^Appearance/);
  phone.faults.unwritableKeys = ["settings"];

  await pressRadio("Dark");
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  await pressButton("OK");

  expect(getButton("Appearance, System")).toBeOnTheScreen();
});

test("unreadable settings show the storage banner", async () => {
  await openSettings({ faults: { unreadableKeys: ["settings"] } });

  expect(screen.getByText(/can’t read your settings/)).toBeOnTheScreen();
});
