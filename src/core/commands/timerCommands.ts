import { millisecondsInMinute } from "date-fns/constants";

import type { Refusal } from "../../models/Refusal";
import type { TimerOptions } from "../../models/Session";
import type { StoredState } from "../../models/StoredState";
import {
  createSession,
  findTimerSession,
  upsertSession,
} from "../blocks/sessions";
import { LOCK_KEYS } from "../storage/storageKeys";
import { validateTimerDuration } from "../timer/timerDuration";
import type { Command, CommandContext } from "./Command";
import { validateGroupCanStart } from "./sessionCommands";

function validateTimer(
  state: StoredState,
  { durationMin, groupId, requireDockToCancel, ringAtEnd }: TimerOptions,
  context: CommandContext,
): Refusal | null {
  if (findTimerSession(state)) {
    return { code: "timerRunning" };
  }
  if ((requireDockToCancel || ringAtEnd) && state.docks.length === 0) {
    return { code: "dockRequired" };
  }
  if (ringAtEnd && context.permissions.notifications !== "granted") {
    return { code: "notificationsRequired" };
  }
  return (
    validateTimerDuration(durationMin) ??
    (groupId === null ? null : validateGroupCanStart(state, groupId, context))
  );
}

export function startTimer(options: TimerOptions): Command {
  const { durationMin, groupId, requireDockToCancel, ringAtEnd } = options;
  return {
    mode: groupId === null ? "edit" : "blockEdit",
    requiredKeys: LOCK_KEYS,
    applyRule(state, context) {
      const startedAt = context.now.epochMs;
      const id = context.createId();
      const session = {
        ...createSession({ id, kind: "timer", groupId, startedAt }),
        plannedEnd: startedAt + durationMin * millisecondsInMinute,
        requireDockToCancel,
        ringAtEnd,
      };
      return (
        validateTimer(state, options, context) ?? {
          ...upsertSession(state, session),
          settings: { ...state.settings, lastTimerOptions: options },
        }
      );
    },
  };
}
