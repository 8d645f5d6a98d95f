import {
  type PassTarget,
  type PassUse,
  reasonInputSchema,
} from "../../models/PassUse";
import { findById } from "../../models/recordLists";
import { isRefusal, parseTextInput, type Refusal } from "../../models/Refusal";
import type { StoredState } from "../../models/StoredState";
import { selectPrimary } from "../alarms/occurrences";
import { endSessionAndRelease } from "../blocks/sessions";
import {
  countRemainingPasses,
  createSessionPassUse,
  PASS_KEYS,
} from "../passes/passes";
import { BLOCK_KEYS } from "../storage/storageKeys";
import type { Command, CommandContext } from "./Command";
import { dismissOccurrences } from "./ringingCommands";

function appendPassUse(state: StoredState, passUse: PassUse): StoredState {
  return { ...state, passUses: [...state.passUses, passUse] };
}

function endRingingWithPass(
  state: StoredState,
  reason: string,
  { now, createId }: CommandContext,
): StoredState | Refusal {
  const occurrence = selectPrimary(state.activeState.ringingOccurrences);
  if (!occurrence) {
    return { code: "passTargetEnded" };
  }
  return appendPassUse(
    dismissOccurrences(state, () => true, "pass", now),
    {
      id: createId(),
      usedAt: now.epochMs,
      reason,
      targetKind: occurrence.source === "timer" ? "timer" : "alarm",
      targetId: occurrence.sourceId,
      isRevocation: false,
    },
  );
}

function endSessionWithPass(
  state: StoredState,
  sessionId: string,
  reason: string,
  { now, createId }: CommandContext,
): StoredState | Refusal {
  const session = findById(state.activeState.sessions, sessionId);
  if (!session) {
    return { code: "passTargetEnded" };
  }
  return appendPassUse(
    endSessionAndRelease(state, session, "pass", now),
    createSessionPassUse(session, createId(), reason, now.epochMs),
  );
}

export function spendPass(target: PassTarget, reasonInput: string): Command {
  const isRingingTarget = target.kind === "ringing";
  return {
    mode: "immediate",
    requiredKeys: isRingingTarget ? PASS_KEYS : [...PASS_KEYS, ...BLOCK_KEYS],
    isInteraction: true,
    applyRule(state, context) {
      const reason = parseTextInput(reasonInputSchema, reasonInput);
      if (isRefusal(reason)) {
        return reason;
      }
      if (countRemainingPasses(state, context.now) === 0) {
        return { code: "noPassesLeft" };
      }
      return isRingingTarget
        ? endRingingWithPass(state, reason, context)
        : endSessionWithPass(state, target.sessionId, reason, context);
    },
  };
}
