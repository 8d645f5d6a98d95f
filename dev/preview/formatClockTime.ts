import { formatLocalDateTime } from "../../src/core/time/localTime";
import type { SimulatedPhone } from "../phone/SimulatedPhone";

/** Returns the time as the iOS status bar shows it, without AM or PM. */
export function formatClockTime({ state }: SimulatedPhone): string {
  const [hour, minute] = formatLocalDateTime(state).slice(11).split(":");
  return `${state.settings.uses24HourClock ? hour : Number(hour) % 12 || 12}:${minute}`;
}
