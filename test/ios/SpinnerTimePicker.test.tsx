import { act, render, screen } from "@testing-library/react-native";

import { SpinnerTimePicker } from "../../src/ios/SpinnerTimePicker";

/** Resolves to the props that the library passes to its native view. */
async function renderPicker(overrides) {
  await render(
    <SpinnerTimePicker
      hour={6}
      minute={30}
      onChange={() => {}}
      colorScheme="dark"
      accessibilityLabel="Alarm time"
      {...overrides}
    />,
  );
  return screen.getByLabelText("Alarm time").props;
}

test("is a time spinner in the app's color scheme", async () => {
  expect(await renderPicker()).toMatchObject({
    mode: "time",
    displayIOS: "spinner",
    themeVariant: "dark",
  });
});

test("shows the time in UTC, whatever the phone's zone", async () => {
  const { date, timeZoneName } = await renderPicker();

  expect(timeZoneName).toBe("UTC");
  expect(new Date(date).toISOString()).toContain("T06:30:00");
});

test("midnight is not timestamp 0, which the native view ignores", async () => {
  expect((await renderPicker({ hour: 0, minute: 0 })).date).not.toBe(0);
});

test("reports the chosen time from its UTC fields", async () => {
  const onChange = jest.fn();
  const nativeProps = await renderPicker({ onChange });
  const timestamp = Date.parse("2001-01-01T23:05:00Z");

  await act(() => nativeProps.onChange({ nativeEvent: { timestamp } }));

  expect(onChange).toHaveBeenCalledWith({ hour: 23, minute: 5 });
});
