import {
  EVERY_DAY_MASK,
  listWeekdays,
  WEEKDAYS_MASK,
  WEEKEND_MASK,
} from "../time/weekdays";
import { i18n } from "./i18n";

const WEEKDAY_KEYS = [
  "sunday",
  "monday",
  "tuesday",
  "wednesday",
  "thursday",
  "friday",
  "saturday",
] as const;

/** `weekday` is 0 for Sunday. The widths give "Monday", "Mon" and "M". */
export function formatWeekday(
  weekday: number,
  width: "long" | "short" | "narrow",
): string {
  const key = WEEKDAY_KEYS[weekday];
  if (key === undefined) {
    throw new RangeError(`weekday must be 0 to 6, received ${weekday}`);
  }
  return i18n.t(`time.weekdays.${width}.${key}`);
}

/** "Once", "Every day", "Weekdays", "Weekends" or "Mon, Wed". */
export function formatDayMask(dayMask: number, firstWeekday: number): string {
  switch (dayMask) {
    case 0:
      return i18n.t("time.repeat.once");
    case EVERY_DAY_MASK:
      return i18n.t("time.repeat.everyDay");
    case WEEKDAYS_MASK:
      return i18n.t("time.repeat.weekdays");
    case WEEKEND_MASK:
      return i18n.t("time.repeat.weekends");
    default:
      return listWeekdays(dayMask, firstWeekday)
        .map((weekday) => formatWeekday(weekday, "short"))
        .join(i18n.t("common.list.separator"));
  }
}
