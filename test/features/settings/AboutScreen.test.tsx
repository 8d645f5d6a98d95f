import { screen } from "@testing-library/react-native";

import { version } from "../../../package.json";
import { openSettings } from "./support";

test("About shows the version of package.json", async () => {
  await openSettings({}, "About");

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

test("About promises no subscription, no ads and no data collection", async () => {
  await openSettings({}, "About");

  expect(screen.getByText("No subscription")).toBeOnTheScreen();
  expect(screen.getByText("No ads")).toBeOnTheScreen();
  expect(screen.getByText("No data collected")).toBeOnTheScreen();
});

test("About leads to the privacy statement", async () => {
  await openSettings({}, "About", "Privacy");

  expect(screen.getByText("Daydock collects nothing")).toBeOnTheScreen();
});

test("a license entry expands to its text", async () => {
  await openSettings({}, "About", "Licenses", "@date-fns/tz");

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

test("the license list does not render the entries at its end", async () => {
  await openSettings({}, "About", "Licenses");

  expect(screen.getByText("@babel/runtime")).toBeOnTheScreen();
  expect(screen.queryByText("zod")).toBeNull();
});
