import type { Dock } from "../../models/Dock";
import { nameInputSchema } from "../../models/fields";
import { findById, removeById, upsertById } from "../../models/recordLists";
import { isRefusal, parseTextInput, type Refusal } from "../../models/Refusal";
import type { StoredState } from "../../models/StoredState";
import { isBlockLockActive } from "../blocks/locks";
import {
  listDockDependents,
  validateDockCount,
  validateNewTag,
} from "../docks/docks";
import { LOCK_KEYS } from "../storage/storageKeys";
import type { Command, CommandContext } from "./Command";
import { validateEditLock, validateScan } from "./requireScan";

/** During a lock, pairing needs a paired dock; otherwise any new tag would bypass the lock. */
function validatePairing(
  state: StoredState,
  context: CommandContext,
): Refusal | null {
  return (
    validateDockCount(state.docks) ??
    validateEditLock(state, context) ??
    (isBlockLockActive(state, context.now)
      ? validateScan(state, context, [], "activeBlock")
      : null)
  );
}

/** Changes nothing. It reports a limit or a lock before the new tag is scanned. */
export function authorizePairing(): Command {
  return {
    mode: "edit",
    requiredKeys: LOCK_KEYS,
    applyRule: (state, context) => validatePairing(state, context) ?? state,
  };
}

/** `tagUid` is the new tag. The context's scan is that of an already paired dock. */
export function pairDock(tagUid: string, nameInput: string): Command {
  return {
    mode: "edit",
    requiredKeys: LOCK_KEYS,
    applyRule(state, context) {
      const name = parseTextInput(nameInputSchema, nameInput);
      if (isRefusal(name)) {
        return name;
      }
      const dock: Dock = {
        id: context.createId(),
        tagUid: tagUid.toUpperCase(),
        name,
        pairedAt: context.now.epochMs,
        groupId: null,
      };
      return (
        validateNewTag(state.docks, tagUid) ??
        validatePairing(state, context) ?? {
          ...state,
          docks: [...state.docks, dock],
        }
      );
    },
  };
}

export function updateDock(
  dockId: string,
  changes: Partial<Pick<Dock, "name" | "groupId">>,
): Command {
  return {
    mode: "edit",
    requiredKeys: ["docks"],
    applyRule(state) {
      const dock = findById(state.docks, dockId);
      if (!dock) {
        return { code: "recordNotFound" };
      }
      const name = parseTextInput(nameInputSchema, changes.name ?? dock.name);
      if (isRefusal(name)) {
        return name;
      }
      const docks = upsertById(state.docks, { ...dock, ...changes, name });
      return { ...state, docks };
    },
  };
}

export function unpairDock(dockId: string): Command {
  return {
    mode: "edit",
    requiredKeys: LOCK_KEYS,
    applyRule(state, context) {
      if (!findById(state.docks, dockId)) {
        return { code: "recordNotFound" };
      }
      const dependents = listDockDependents(state, dockId);
      if (dependents.length > 0) {
        return { code: "dockInUse", dependents };
      }
      return (
        validateScan(state, context, [dockId]) ?? {
          ...state,
          docks: removeById(state.docks, dockId),
        }
      );
    },
  };
}
