export interface LocaleSettings {
  uses24HourClock(): boolean;
  /** 0 is Sunday and 6 is Saturday. */
  getFirstWeekday(): number;
}
