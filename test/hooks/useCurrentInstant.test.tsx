import {
  createNavigationContainerRef,
  NavigationContainer,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render, screen } from "@testing-library/react-native";
import { Text, View } from "react-native";

import { Providers } from "../../src/app/Providers";
import { createAppStore } from "../../src/atoms/createAppStore";
import { lastRunAtom } from "../../src/atoms/stateAtoms";
import { useCurrentInstant } from "../../src/hooks/useCurrentInstant";

const Stack = createNativeStackNavigator();

function ClockScreen() {
  return <Text>{useCurrentInstant(1000).epochMs}</Text>;
}

async function renderClockScreen() {
  const timeouts = new Set();
  const foregroundListeners = new Set();
  const clock = {
    epochMs: 250,
    getEpochMs: () => clock.epochMs,
    getTimeZone: () => "UTC",
    startTimeout(callback, delayMs) {
      const timeout = { callback, delayMs };
      timeouts.add(timeout);
      return () => timeouts.delete(timeout);
    },
  };
  const appLifecycle = {
    onForeground(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
  };
  const store = createAppStore({ appLifecycle, clock });
  const navigation = createNavigationContainerRef();
  await render(
    <Providers store={store}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="Clock" component={ClockScreen} />
          <Stack.Screen name="Other">{() => <View />}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>,
  );
  return { clock, foregroundListeners, navigation, store, timeouts };
}

test("the next tick is due at the interval boundary", async () => {
  const { timeouts } = await renderClockScreen();

  expect([...timeouts]).toMatchObject([{ delayMs: 750 }]);
});

test.each([
  ["a tick", ({ timeouts }) => [...timeouts][0].callback()],
  [
    "returning to the foreground",
    ({ foregroundListeners }) => [...foregroundListeners][0](),
  ],
  [
    "a command",
    ({ store }) => store.set(lastRunAtom, { epochMs: 1000, timeZone: "UTC" }),
  ],
])("%s refreshes the instant", async (_name, triggerRefresh) => {
  const context = await renderClockScreen();
  context.clock.epochMs = 1000;

  await act(() => triggerRefresh(context));

  expect(screen.getByText("1000")).toBeOnTheScreen();
});

test("a command refreshes the instant within its interval", async () => {
  const { clock, store } = await renderClockScreen();
  clock.epochMs = 600;

  await act(() => store.set(lastRunAtom, { epochMs: 600, timeZone: "UTC" }));

  expect(screen.getByText("600")).toBeOnTheScreen();
});

test("the foreground keeps an instant of the current interval", async () => {
  const { clock, foregroundListeners } = await renderClockScreen();
  clock.epochMs = 600;

  await act(() => [...foregroundListeners][0]());

  expect(screen.getByText("250")).toBeOnTheScreen();
});

test("a clock that was set back refreshes the instant", async () => {
  const { clock, foregroundListeners } = await renderClockScreen();
  clock.epochMs = 100;

  await act(() => [...foregroundListeners][0]());

  expect(screen.getByText("100")).toBeOnTheScreen();
});

test("an unfocused screen does not tick", async () => {
  const { navigation, timeouts } = await renderClockScreen();

  await act(() => navigation.navigate("Other"));

  expect(timeouts.size).toBe(0);
});

test("regaining focus refreshes the instant", async () => {
  const { clock, navigation } = await renderClockScreen();
  await act(() => navigation.navigate("Other"));
  clock.epochMs = 5000;

  await act(() => navigation.goBack());

  expect(screen.getByText("5000")).toBeOnTheScreen();
});
