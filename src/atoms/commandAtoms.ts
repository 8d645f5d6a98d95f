import { atom } from "jotai";
import { v4 as createId } from "uuid";

import { isRinging, recordInteraction } from "../core/alarms/ringing";
import { advanceState } from "../core/commands/advanceState";
import { applyCommand } from "../core/commands/applyCommand";
import type { Command } from "../core/commands/Command";
import { areKeysReadable, listChangedKeys } from "../core/storage/storageKeys";
import { syncBlocks } from "../core/sync/syncBlocks";
import type { ZonedInstant } from "../core/time/localTime";
import { readCurrentInstant } from "../core/time/readCurrentInstant";
import { isRefusal, type Refusal } from "../models/Refusal";
import type { StoredState } from "../models/StoredState";
import { dependenciesAtom } from "./dependenciesAtom";
import { permissionsAtom } from "./deviceAtoms";
import { stateMutexAtom, syncMutexAtom } from "./mutexAtoms";
import { applyUnsavedStateAtom, saveStateAtom } from "./persistenceAtoms";
import { lastRunAtom, storedStateAtom, unsavedKeysAtom } from "./stateAtoms";
import { requestSyncAtom } from "./syncAtoms";

export interface CommandOptions {
  /** The tag that the user scanned for this command. */
  scannedTagUid?: string;
}

/** Increments when a command has ended, whether it was saved or refused. */
export const completedCommandCountAtom = atom(0);

/** Saves an edit. A refusal keeps the state, and the next sync reverts the shields. */
const saveEditAtom = atom(
  null,
  async (
    get,
    set,
    mode: Command["mode"],
    nextState: StoredState,
    now: ZonedInstant,
  ): Promise<Refusal | null> => {
    const changedKeys = listChangedKeys(get(storedStateAtom), nextState);
    if (
      !areKeysReadable(nextState, [...changedKeys, ...get(unsavedKeysAtom)])
    ) {
      return { code: "storageUnreadable" };
    }
    if (mode === "blockEdit") {
      const { screenTimeGate } = get(dependenciesAtom);
      const { hasPlanFailed, failedGroupIds } = await get(
        syncMutexAtom,
      ).runExclusive(() => syncBlocks(screenTimeGate, nextState, now));
      if (hasPlanFailed || failedGroupIds.length > 0) {
        return { code: "screenTimeFailed" };
      }
    }
    return (await set(saveStateAtom, nextState))
      ? null
      : { code: "saveFailed" };
  },
);

const executeCommandAtom = atom(
  null,
  async (get, set, command: Command, { scannedTagUid }: CommandOptions) => {
    const { clock, systemAlarmScheduler } = get(dependenciesAtom);
    // An unreadable stop log must not keep a scan from ending an alarm.
    const stopLog = await systemAlarmScheduler.readStopLog().catch(() => []);
    const now = readCurrentInstant(clock);
    const permissions = get(permissionsAtom);

    let state = advanceState(get(storedStateAtom), now, stopLog, createId);
    const hasInteraction = command.isInteraction === true && isRinging(state);
    if (hasInteraction) {
      state = recordInteraction(state, now.epochMs);
    }
    const result = applyCommand(state, command, {
      now,
      createId,
      permissions,
      scannedTagUid: scannedTagUid ?? null,
    });

    const isImmediate = command.mode === "immediate" && !isRefusal(result);
    set(applyUnsavedStateAtom, isImmediate ? result : state);
    set(lastRunAtom, now);

    let refusal = isRefusal(result) ? result : null;
    if (isRefusal(result) || isImmediate) {
      await set(saveStateAtom, get(storedStateAtom));
    } else {
      refusal = await set(saveEditAtom, command.mode, result, now);
    }
    void set(requestSyncAtom, {
      state: get(storedStateAtom),
      now,
      permissions,
      hasInteraction,
      savedStopLog: get(unsavedKeysAtom).length === 0 ? stopLog : [],
    });
    set(completedCommandCountAtom, (count) => count + 1);
    return refusal;
  },
);

/**
 * The only write path: advances the state to the present, applies the command's
 * rule, saves, and starts a device sync. Resolves to null, or to the refusal.
 */
export const runCommandAtom = atom(
  null,
  (
    get,
    set,
    command: Command,
    options: CommandOptions = {},
  ): Promise<Refusal | null> =>
    get(stateMutexAtom).runExclusive(() =>
      set(executeCommandAtom, command, options),
    ),
);
