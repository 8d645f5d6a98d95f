import { millisecondsInMinute } from "date-fns/constants";

import { updateActiveState } from "../../models/StoredState";
import {
  createOccurrence,
  listFixedOccurrences,
  listScheduledAlarms,
} from "../alarms/occurrences";
import { ALARM_KEYS } from "../storage/storageKeys";
import type { Command } from "./Command";

const TEST_ALARM_DELAY_MS = millisecondsInMinute;

/** A test must not overlap a real alarm: system alarms can silence each other. */
const TEST_ALARM_CLEARANCE_MS = 5 * millisecondsInMinute;

/** Rings in one minute with the next alarm's sound, and needs no dock. */
export function startTestAlarm(): Command {
  return {
    mode: "edit",
    requiredKeys: ALARM_KEYS,
    applyRule(state, { now, permissions, createId }) {
      if (permissions.notifications !== "granted") {
        return { code: "notificationsRequired" };
      }
      const [nextAlarm] = listScheduledAlarms(state.alarms);
      const nextFiringAt = Math.min(
        nextAlarm?.nextFireAt ?? Infinity,
        ...listFixedOccurrences(state)
          .filter(({ source }) => source === "timer")
          .map(({ firedAt }) => firedAt),
      );
      if (nextFiringAt - now.epochMs < TEST_ALARM_CLEARANCE_MS) {
        return { code: "alarmImminent" };
      }
      const firedAt = now.epochMs + TEST_ALARM_DELAY_MS;
      const occurrence = createOccurrence("test", createId(), firedAt);
      const { soundId, rampVolume } = nextAlarm ?? occurrence;
      return updateActiveState(state, {
        testOccurrence: { ...occurrence, soundId, rampVolume },
      });
    },
  };
}

export function cancelTestAlarm(): Command {
  return {
    mode: "edit",
    requiredKeys: ALARM_KEYS,
    applyRule: (state) => updateActiveState(state, { testOccurrence: null }),
  };
}
