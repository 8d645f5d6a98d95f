import { screen } from "@testing-library/react-native";

import { pressButton } from "../../support/controls";
import { openSettings } from "./support";

const LOST_DOCK_TITLE = "What if I lose my dock?";

test.each([
  ["Which tags work as a dock?", /NTAG213/],
  ["Can several phones share a dock?", /Pair the dock on each iPhone/],
  [LOST_DOCK_TITLE, /turn off Daydock’s Screen Time access/],
  ["Why does a dock alarm show Stop?", /Then it rings again/],
  ["What can’t Daydock prevent?", /while your iPhone is off/],
])("%s expands to its answer", async (title, expectedText) => {
  await openSettings({}, "Help");
  expect(screen.queryByText(expectedText)).toBeNull();

  await pressButton(title);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the link from Docks shows the lost dock topic first and expanded", async () => {
  await openSettings({}, /^Docks/, "Lost a dock?");

  const [firstTopic] = screen.getAllByRole("button", { name: /\?$/ });

  expect(firstTopic).toHaveAccessibleName(LOST_DOCK_TITLE);
  expect(firstTopic).toBeExpanded();
});

test("the lost dock topic leads to Docks", async () => {
  await openSettings({}, "Help", LOST_DOCK_TITLE, "Go to Docks");

  expect(screen.getByRole("heading", { name: "Docks" })).toBeOnTheScreen();
});
