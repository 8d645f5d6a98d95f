import DateTimePicker from "@react-native-community/datetimepicker";

import type { TimePickerProps } from "../core/platform/TimePicker";

/** Not 1970: the native view treats a timestamp of 0 as unset and shows now. */
const REFERENCE_YEAR = 2001;

/** Runs in UTC, where neither DST nor a zone change can shift the chosen time. */
export function SpinnerTimePicker({
  hour,
  minute,
  onChange,
  colorScheme,
  accessibilityLabel,
}: TimePickerProps) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      timeZoneName="UTC"
      value={new Date(Date.UTC(REFERENCE_YEAR, 0, 1, hour, minute))}
      onValueChange={(_event, date) =>
        onChange({ hour: date.getUTCHours(), minute: date.getUTCMinutes() })
      }
      themeVariant={colorScheme}
      accessibilityLabel={accessibilityLabel}
    />
  );
}
