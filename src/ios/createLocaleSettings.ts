import { getCountry, uses24HourClock } from "react-native-localize";
import { getWeekStartByRegion } from "weekstart";

import type { LocaleSettings } from "../core/platform/LocaleSettings";

export function createLocaleSettings(): LocaleSettings {
  return {
    uses24HourClock,
    getFirstWeekday: () => getWeekStartByRegion(getCountry()),
  };
}
