import { getMinuteOfDay } from "../../../src/core/time/getNextOccurrence";
import {
  getLocalTime,
  resolveLocalTime,
  type ZonedInstant,
} from "../../../src/core/time/localTime";
import { getWeekday } from "../../../src/core/time/weekdays";
import type {
  AlarmPlan,
  StopLogEntry,
  SystemAlarmContent,
  SystemAlarmSchedule,
} from "../../../src/models/AlarmPlan";

/** A "once" alarm fires within a day of its plan, and a day with a DST change has 25 hours. */
const MAX_ONCE_DELAY_MS = 25 * 60 * 60 * 1000;

/** An occurrence that may still be ringing. */
interface Candidate {
  content: SystemAlarmContent;
  startMs: number;
}

interface StopDecision {
  endsPlainOccurrences: boolean;
  followUp: { atMs: number; content: SystemAlarmContent } | null;
}

/** Returns the latest occurrence at or before `now`, or null if there is none. */
function getLatestOccurrenceMs(
  schedule: SystemAlarmSchedule,
  now: ZonedInstant,
): number | null {
  if (schedule.kind === "fixed") {
    return schedule.atMs <= now.epochMs ? schedule.atMs : null;
  }
  const minuteOfDay = getMinuteOfDay(schedule);
  const today = getLocalTime(now).dayNumber;
  for (let dayNumber = today; dayNumber >= today - 7; dayNumber -= 1) {
    if (
      schedule.kind === "once" ||
      schedule.weekdays.includes(getWeekday(dayNumber))
    ) {
      const epochMs = resolveLocalTime(
        { dayNumber, minuteOfDay },
        now.timeZone,
      );
      if (epochMs <= now.epochMs) {
        return epochMs;
      }
    }
  }
  return null;
}

function listCandidates(plan: AlarmPlan, now: ZonedInstant): Candidate[] {
  // An `endedThroughMs` in the future means that the clock was set back.
  const endedThroughMs =
    plan.endedThroughMs > now.epochMs ? -Infinity : plan.endedThroughMs;
  const candidates: Candidate[] = [];
  for (const alarm of plan.alarms.filter(({ role }) => role === "occurrence")) {
    const startMs = getLatestOccurrenceMs(alarm.schedule, now);
    const latestStartMs =
      alarm.schedule.kind === "once"
        ? plan.endedThroughMs + MAX_ONCE_DELAY_MS
        : Infinity;
    if (
      startMs !== null &&
      endedThroughMs < startMs &&
      startMs <= latestStartMs
    ) {
      candidates.push({ content: alarm, startMs });
    }
  }
  if (plan.ringing) {
    const startMs = Math.min(plan.ringing.lastInteractionMs, now.epochMs);
    candidates.push({ content: plan.ringing, startMs });
  }
  return candidates;
}

function getDeadlineMs(
  startMs: number,
  plan: AlarmPlan,
  stopLog: StopLogEntry[],
): number {
  return stopLog.reduce(
    (deadlineMs, { stoppedAtMs }) =>
      startMs <= stoppedAtMs && stoppedAtMs < deadlineMs
        ? stoppedAtMs + plan.missedTimeoutMs
        : deadlineMs,
    startMs + plan.missedTimeoutMs,
  );
}

/** DaydockKit repeats this decision for the stop intent, and both pass the same fixtures. */
export function decideStop(
  plan: AlarmPlan | null,
  stopLog: StopLogEntry[],
  systemAlarmId: string,
  now: ZonedInstant,
): StopDecision {
  if (!plan) {
    return { endsPlainOccurrences: false, followUp: null };
  }
  const liveCandidates = listCandidates(plan, now)
    .filter(
      ({ startMs }) => now.epochMs < getDeadlineMs(startMs, plan, stopLog),
    )
    .sort((first, second) => first.startMs - second.startMs);
  const stoppedAlarm = plan.alarms.find(({ id }) => id === systemAlarmId);
  const stoppedContent =
    stoppedAlarm?.role === "followUp" ? plan.ringing : stoppedAlarm;
  const dockCandidate = liveCandidates.find(
    ({ content }) => content.requireDock,
  );
  return {
    endsPlainOccurrences:
      stoppedAlarm?.requireDock === false &&
      liveCandidates.some(({ content }) => content === stoppedContent),
    followUp: dockCandidate
      ? {
          atMs: now.epochMs + plan.followUpDelayMs,
          content: dockCandidate.content,
        }
      : null,
  };
}
