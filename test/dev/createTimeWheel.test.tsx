import { fireEvent, render, screen } from "@testing-library/react-native";

import { createTimeWheel } from "../../dev/createTimeWheel";

test.each([
  [false, "Hour 12", { hour: 12, minute: 30 }],
  [false, "Period AM", { hour: 6, minute: 30 }],
  [false, "Minute 05", { hour: 18, minute: 5 }],
  [true, "Hour 07", { hour: 7, minute: 30 }],
])(
  "at 18:30 with 24-hour time %s, %s selects %j",
  async (uses24HourClock, name, expected) => {
    const TimeWheel = createTimeWheel({
      uses24HourClock: () => uses24HourClock,
      getFirstWeekday: () => 0,
    });
    const onChange = jest.fn();
    await render(
      <TimeWheel
        hour={18}
        minute={30}
        onChange={onChange}
        colorScheme="dark"
        accessibilityLabel="Time"
      />,
    );

    await fireEvent.press(screen.getByRole("option", { name }));

    expect(onChange).toHaveBeenCalledWith(expected);
  },
);
