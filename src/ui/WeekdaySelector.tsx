import { StyleSheet } from "react-native";

import { formatWeekday } from "../core/i18n/formatWeekdays";
import {
  EVERY_DAY_MASK,
  hasWeekday,
  listWeekdays,
  toggleWeekday,
} from "../core/time/weekdays";
import { Row } from "./layout";
import { SelectablePill } from "./SelectablePill";
import { MIN_TOUCH_SIZE } from "./theme/spacing";

interface WeekdaySelectorProps {
  dayMask: number;
  firstWeekday: number;
  onChange: (dayMask: number) => void;
  disabled?: boolean;
}

/** Needs 308 points of width: place it on the screen, not in a card or dialog. */
export function WeekdaySelector({
  dayMask,
  firstWeekday,
  onChange,
  disabled,
}: WeekdaySelectorProps) {
  return (
    <Row gap="none" justify="space-between">
      {listWeekdays(EVERY_DAY_MASK, firstWeekday).map((weekday) => (
        <SelectablePill
          key={weekday}
          role="checkbox"
          label={formatWeekday(weekday, "narrow")}
          accessibilityLabel={formatWeekday(weekday, "long")}
          checked={hasWeekday(dayMask, weekday)}
          disabled={disabled}
          uncheckedColor="surface"
          onPress={() => onChange(toggleWeekday(dayMask, weekday))}
          style={styles.day}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { width: MIN_TOUCH_SIZE },
});
