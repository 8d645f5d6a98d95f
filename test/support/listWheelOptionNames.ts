function padNumber(value: number): string {
  return String(value).padStart(2, "0");
}

/** Returns the accessible names of the time wheel's options for a time. */
export function listWheelOptionNames(
  hour: number,
  minute: number,
  uses24HourClock: boolean,
): string[] {
  const minuteName = `Minute ${padNumber(minute)}`;
  return uses24HourClock
    ? [`Hour ${padNumber(hour)}`, minuteName]
    : [
        `Hour ${hour % 12 || 12}`,
        minuteName,
        hour < 12 ? "Period AM" : "Period PM",
      ];
}
