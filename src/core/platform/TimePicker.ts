import type { ComponentType } from "react";

export interface TimePickerProps {
  hour: number;
  minute: number;
  onChange: (time: { hour: number; minute: number }) => void;
  colorScheme: "light" | "dark";
  accessibilityLabel: string;
}

/** The system time wheel, in the phone's 12- or 24-hour format. */
export type TimePicker = ComponentType<TimePickerProps>;
