import type { Clock } from "../platform/Clock";
import type { ZonedInstant } from "./localTime";

export function readCurrentInstant(clock: Clock): ZonedInstant {
  return { epochMs: clock.getEpochMs(), timeZone: clock.getTimeZone() };
}
