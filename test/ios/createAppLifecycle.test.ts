import { AppState, Linking } from "react-native";

import { createAppLifecycle } from "../../src/ios/createAppLifecycle";

const appLifecycle = createAppLifecycle();

test.each([
  ["active", true],
  ["inactive", true],
  ["background", false],
])("in the state %s, isInForeground is %s", (state, expectedResult) => {
  AppState.currentState = state;

  expect(appLifecycle.isInForeground()).toBe(expectedResult);
});

test.each([
  ["active", 1],
  ["inactive", 0],
  ["background", 0],
])("a change to %s calls the listener %d times", (state, expectedCallCount) => {
  const listener = jest.fn();
  appLifecycle.onForeground(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange(state);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test("unsubscribing removes the AppState listener", () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = appLifecycle.onForeground(() => {});

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});

test("openSystemSettings opens the app's page in Settings", async () => {
  await appLifecycle.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
