import { screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { ErrorBoundary } from "../../src/app/ErrorBoundary";
import { pressButton } from "../support/controls";
import { renderWithTheme } from "../ui/renderWithTheme";

async function renderFailingScreen() {
  const screenState = { shouldThrow: true };
  function FailingScreen() {
    if (screenState.shouldThrow) {
      throw new Error("Render failure");
    }
    return <Text>Recovered</Text>;
  }
  await renderWithTheme(
    <ErrorBoundary>
      <FailingScreen />
    </ErrorBoundary>,
  );
  return screenState;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
});

afterEach(() => {
  jest.restoreAllMocks();
});

test("a render error shows an explanation", async () => {
  await renderFailingScreen();

  expect(
    screen.getByRole("heading", { name: "Something went wrong" }),
  ).toBeOnTheScreen();
});

test("Try again renders the screen again", async () => {
  const screenState = await renderFailingScreen();
  screenState.shouldThrow = false;

  await pressButton("Try again");

  expect(screen.getByText("Recovered")).toBeOnTheScreen();
});
