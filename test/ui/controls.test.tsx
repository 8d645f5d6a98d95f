import { screen, userEvent } from "@testing-library/react-native";

import { Button } from "../../src/ui/Button";
import { Figure } from "../../src/ui/Figure";
import { ProgressRing } from "../../src/ui/ProgressRing";
import { PromptDialog } from "../../src/ui/PromptDialog";
import { SwitchRow } from "../../src/ui/rows";
import { WeekdaySelector } from "../../src/ui/WeekdaySelector";
import { pressButton } from "../support/controls";
import { renderWithTheme } from "./renderWithTheme";

test("a figure and its units read as one text", async () => {
  await renderWithTheme(
    <Figure
      parts={[
        { value: "2", unit: "h" },
        { value: "42", unit: "min" },
      ]}
      suffix="left"
    />,
  );

  expect(screen.getByText("2 h 42 min left")).toBeOnTheScreen();
});

test("a loading button ignores presses", async () => {
  const onPress = jest.fn();
  await renderWithTheme(<Button loading label="Save" onPress={onPress} />);

  await pressButton("Save");

  expect(onPress).not.toHaveBeenCalled();
});

test("pressing a switch row requests the opposite value", async () => {
  const onValueChange = jest.fn();
  await renderWithTheme(
    <SwitchRow title="Volume ramp" value onValueChange={onValueChange} />,
  );

  await userEvent.press(
    screen.getByRole("switch", { name: "Volume ramp", checked: true }),
  );

  expect(onValueChange).toHaveBeenCalledWith(false);
});

test("the weekday selector starts on the first weekday", async () => {
  await renderWithTheme(
    <WeekdaySelector dayMask={0} firstWeekday={1} onChange={jest.fn()} />,
  );

  expect(screen.getAllByRole("checkbox")[0]).toHaveAccessibleName("Monday");
});

test("a progress ring reports at most 100 percent", async () => {
  await renderWithTheme(
    <ProgressRing progress={1.2} size={100} accessibilityLabel="Timer" />,
  );

  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({
    now: 100,
  });
});

test("a prompt shows the reason for a refusal and keeps the text", async () => {
  await renderWithTheme(
    <PromptDialog
      visible
      title="Name your dock"
      label="Name"
      onSubmit={async (name) => `${name} is taken`}
      onCancel={jest.fn()}
    />,
  );

  await userEvent.type(screen.getByLabelText("Name"), "Hall");
  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent("Hall is taken");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Hall");
});
