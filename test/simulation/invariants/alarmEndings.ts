import assert from "node:assert/strict";

import { listWakeEvents } from "../../../src/core/storage/history";
import type { Occurrence } from "../../../src/models/Occurrence";
import type { StoredState } from "../../../src/models/StoredState";
import { MINUTE_MS } from "../../support/time";
import type { Check, Simulation } from "../Simulation";
import { hasScannedDock } from "./scans";

const MISSED_AFTER_MS = 30 * MINUTE_MS;

function getOccurrenceKey({ sourceId, firedAt }: Occurrence): string {
  return `${sourceId}@${firedAt}`;
}

function findOccurrence(state: StoredState, occurrence: Occurrence) {
  return state.activeState.ringingOccurrences.find(
    (item) => getOccurrenceKey(item) === getOccurrenceKey(occurrence),
  );
}

/**
 * Only an accepted dock, a pass or the missed deadline ends a dock alarm, and every
 * ending is recorded. An occurrence that the app has not saved yet is exempt from an
 * undated clock change, which moves it.
 */
export function checkDockAlarmEndings(simulation: Simulation): Check {
  const { observer, statistics } = simulation;
  /** The earliest instant at which each ringing occurrence may end. */
  const earliestEnds = new Map<string, number>();

  return (previous, { now, state, saved }) => {
    const { action } = simulation;
    for (const occurrence of previous.state.activeState.ringingOccurrences) {
      const key = getOccurrenceKey(occurrence);
      const isDismissed =
        action?.name === "spendPassOnRinging" ||
        (action?.name === "dismissWithDock" &&
          hasScannedDock(action, previous.state, occurrence.acceptedDockIds));
      const savedInteractionMs =
        findOccurrence(previous.saved, occurrence)?.lastInteractionAt ??
        occurrence.firedAt;
      const earliestEndMs = Math.min(
        earliestEnds.get(key) ?? occurrence.firedAt + MISSED_AFTER_MS,
        // An unsaved Stop that the clock was set back over postpones nothing.
        simulation.hasUndatedClockChange
          ? savedInteractionMs + MISSED_AFTER_MS
          : Infinity,
        Math.min(previous.now.epochMs, now.epochMs) + MISSED_AFTER_MS,
      );

      if (findOccurrence(state, occurrence)) {
        // An interaction whose write failed is lost with the process.
        const isExtended =
          simulation.hasInteraction &&
          !observer.hasUnsavedKeys &&
          !simulation.hasUndatedClockChange;
        earliestEnds.set(
          key,
          isExtended ? now.epochMs + MISSED_AFTER_MS : earliestEndMs,
        );
        // While keys are unreadable, an ending can be in memory only, where it is not observed.
        if (
          (isDismissed || simulation.hasUndatedClockChange) &&
          observer.hasUnreadableKeys
        ) {
          earliestEnds.set(key, -Infinity);
        }
        continue;
      }

      earliestEnds.delete(key);
      if (
        simulation.hasUndatedClockChange &&
        !findOccurrence(previous.saved, occurrence)
      ) {
        continue;
      }
      assert.ok(
        !occurrence.requireDock || isDismissed || now.epochMs >= earliestEndMs,
        `The dock occurrence ${key} ended without a dock, a pass or its deadline`,
      );
      if (occurrence.requireDock && action?.name === "spendPassOnRinging") {
        assert.ok(
          state.passUses.length > previous.state.passUses.length,
          `The pass that ended ${key} was not logged`,
        );
      }
      if (occurrence.source === "alarm" && !occurrence.repeatsAfterZoneChange) {
        const event = listWakeEvents(state).find(({ id }) => id === key);
        assert.ok(event, `The occurrence ${key} ended without a WakeEvent`);
        statistics.add(`alarm ended by ${event.method}`);
      }
    }
    if (
      state.activeState.ringingOccurrences.length > 1 &&
      saved !== previous.saved
    ) {
      statistics.add("overlapping occurrences");
    }
  };
}
