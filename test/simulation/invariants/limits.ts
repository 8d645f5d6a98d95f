import assert from "node:assert/strict";

import { syncReportAtom } from "../../../src/atoms/deviceAtoms";
import { findById } from "../../../src/models/recordLists";
import { MINUTE_MS } from "../../support/time";
import { selectTargets } from "../createCommand";
import type { Check, Simulation } from "../Simulation";
import { needsDock } from "./blocks";
import { hasScannedDock } from "./scans";

/** Pending notifications never exceed 64, nor activities 20, so iOS refuses nothing. */
export function checkDeviceLimits(simulation: Simulation): Check {
  const { phone, app, statistics } = simulation;
  return (previous, { saved }) => {
    const { notifications, screenTime, permissions } = phone.state;
    const activityCount = screenTime.plan?.activities.length ?? 0;
    assert.equal(
      notifications.overflowCount,
      0,
      "More than 64 notifications were pending",
    );
    assert.ok(
      activityCount <= 20,
      `The block plan has ${activityCount} activities`,
    );
    if (
      saved === previous.saved ||
      !simulation.isSynced ||
      !simulation.observer.lastRun
    ) {
      return;
    }
    const report = app.store.get(syncReportAtom);
    assert.ok(
      !report.hasAlarmSyncFailed,
      "iOS refused an alarm or a notification",
    );
    assert.ok(
      !report.hasPlanFailed || permissions.screenTime !== "granted",
      "iOS refused the block plan",
    );
    statistics.add(
      "64 notifications pending",
      Number(notifications.pending.length === 64),
    );
    statistics.add("16 or more activities", Number(activityCount >= 16));
  };
}

/** No pass is granted at or above the allowance. */
export function checkPassAllowance(): Check {
  return (previous, { state, now }) => {
    const listSpent = ({ passUses }: typeof state) =>
      passUses.filter(({ isRevocation }) => !isRevocation);
    if (listSpent(state).length <= listSpent(previous.state).length) {
      return;
    }
    const formatMonth = (epochMs: number) =>
      new Date(epochMs)
        .toLocaleDateString("sv", { timeZone: now.timeZone })
        .slice(0, 7);
    const usedCount = listSpent(state).filter(
      ({ usedAt }) => formatMonth(usedAt) === formatMonth(now.epochMs),
    ).length;
    assert.ok(
      usedCount <= state.settings.passAllowance,
      `${usedCount} passes were used with an allowance of ${state.settings.passAllowance}`,
    );
  };
}

/** While a dock is required, no command weakens that requirement without a scan. */
export function checkLocks(simulation: Simulation): Check {
  return (previous, { state, now }) => {
    const { action } = simulation;
    if (!action || simulation.hasUndatedClockChange) {
      return;
    }
    const { alarms, docks, settings, activeState } = previous.state;
    const hasNewDock = state.docks.length > docks.length;
    const hasHigherAllowance =
      state.settings.passAllowance > settings.passAllowance;
    if (activeState.sessions.some((session) => needsDock(previous, session))) {
      assert.ok(!hasHigherAllowance, "The allowance was raised during a block");
      assert.ok(
        !hasNewDock || hasScannedDock(action, previous.state),
        "A dock was paired during a block",
      );
    }
    const alarm = findById(
      alarms,
      selectTargets(action, previous.state).alarmId,
    );
    if (
      alarm?.requireDock &&
      (alarm.nextFireAt ?? Infinity) - now.epochMs <=
        settings.editLock * MINUTE_MS &&
      now.epochMs - alarm.savedAt >= 2 * MINUTE_MS &&
      !hasScannedDock(action, previous.state, alarm.acceptedDockIds)
    ) {
      const nextAlarm = findById(state.alarms, alarm.id);
      assert.ok(
        nextAlarm?.requireDock &&
          (nextAlarm.nextFireAt ?? Infinity) <= (alarm.nextFireAt ?? 0),
        `The edit-locked ${alarm.id} was changed without an accepted dock`,
      );
      simulation.statistics.add("edit lock held");
    }
  };
}

/** Every dock alarm accepts a paired dock, and unpairing never widens it to any dock. */
export function checkDockAlarmsHaveDock(simulation: Simulation): Check {
  return (previous, { state }) => {
    if (state === previous.state) {
      return;
    }
    for (const item of [
      ...state.alarms,
      ...state.activeState.ringingOccurrences,
    ]) {
      const { requireDock, acceptedDockIds } = item;
      assert.ok(
        !requireDock ||
          state.docks.some(
            ({ id }) =>
              acceptedDockIds.length === 0 || acceptedDockIds.includes(id),
          ),
        `No paired dock is accepted by ${JSON.stringify(item)}`,
      );
    }
    if (simulation.action?.name === "unpairDock") {
      const listRequirements = ({ alarms }: typeof state) =>
        alarms.map(({ requireDock, acceptedDockIds }) => [
          requireDock,
          acceptedDockIds.length > 0,
        ]);
      assert.deepEqual(
        listRequirements(state),
        listRequirements(previous.state),
        "Unpairing weakened an alarm",
      );
    }
  };
}
