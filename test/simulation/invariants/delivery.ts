import assert from "node:assert/strict";

import { getNextAlarmMs } from "../../../dev/phone/system/alarmManager";
import {
  permissionsAtom,
  syncReportAtom,
} from "../../../src/atoms/deviceAtoms";
import { nextAlarmAtom } from "../../../src/atoms/stateAtoms";
import { isRinging } from "../../../src/core/alarms/ringing";
import { getAlarmReadiness } from "../../../src/core/sync/alarmReadiness";
import type { Check, Simulation } from "../Simulation";

// These assume that overlapping system alarms replace each other. Where iOS mutes
// both, only the notifications remain, and silent mode mutes those.

const MAX_FOLLOW_UP_DELAY_MS = 75_000;

/**
 * An occurrence that Home last called ready is audible on time. The claim ends with
 * a change of the clock, the zone or a permission, and with an interrupted sync. It
 * outlasts unreadable keys.
 */
export function checkReadyAlarmIsAudible(simulation: Simulation): Check {
  const { phone, app, observer, statistics } = simulation;
  let claim: { atMs: number; conditions: string } | null = null;

  return (_previous, { now }) => {
    const { notifications, systemAlarms } = phone.state.permissions;
    const conditions = `${simulation.clockChangeCount} ${notifications} ${systemAlarms}`;
    if (
      claim?.conditions !== conditions ||
      !(simulation.isSynced || observer.hasUnreadableKeys) ||
      (simulation.action && !simulation.isSynced)
    ) {
      claim = null;
    }
    if (claim && now.epochMs >= claim.atMs) {
      assert.ok(
        phone.isAudible(),
        `The alarm that was ready for ${claim.atMs} is silent`,
      );
      statistics.add("ready alarm was audible");
      claim = null;
    }
    const showsHome =
      phone.appStatus === "foreground" &&
      observer.lastRun &&
      !simulation.isRinging;
    if (
      !showsHome ||
      observer.hasUnreadableKeys ||
      simulation.hasUndatedClockChange
    ) {
      return;
    }
    const alarm = app.store.get(nextAlarmAtom);
    const readiness =
      alarm &&
      getAlarmReadiness(
        alarm,
        app.store.get(permissionsAtom),
        app.store.get(syncReportAtom),
        now,
      );
    claim =
      alarm && readiness === "ready"
        ? { atMs: alarm.nextFireAt, conditions }
        : null;
    if (simulation.isSynced) {
      assert.notEqual(
        readiness,
        "notScheduled",
        "A completed sync left the next alarm unscheduled",
      );
    }
  };
}

/** With system alarms, every occurrence is audible, however long the app stays closed. */
export function checkOccurrenceIsAudible(simulation: Simulation): Check {
  const { phone } = simulation;
  return (previous, { now, state }) => {
    const hasFired =
      previous.now.epochMs < now.epochMs &&
      state.activeState.ringingOccurrences.some(
        ({ firedAt }) => firedAt === now.epochMs,
      );
    if (
      hasFired &&
      simulation.isSynced &&
      phone.state.permissions.systemAlarms === "granted"
    ) {
      assert.ok(
        phone.isAudible("systemAlarm"),
        "An occurrence fired without a system alarm",
      );
      simulation.statistics.add("occurrence was audible");
    }
  };
}

/** Neither the system's Stop nor opening the app at zero volume ends a dock alarm's sound. */
export function checkDockAlarmRingsAgain(simulation: Simulation): Check {
  const { phone } = simulation;
  return (_previous, { now, state }) => {
    if (
      simulation.hasInteraction &&
      simulation.isSynced &&
      phone.state.permissions.systemAlarms === "granted" &&
      state.activeState.ringingOccurrences.some(
        ({ requireDock }) => requireDock,
      )
    ) {
      assert.ok(
        getNextAlarmMs(phone.state) <= now.epochMs + MAX_FOLLOW_UP_DELAY_MS,
        "A dock alarm has no follow-up",
      );
      simulation.statistics.add("dock alarm had a follow-up");
    }
  };
}

/**
 * Nothing rings unless an occurrence does. With the app closed, an alert that began
 * before the missed deadline plays to its end, because no code runs to stop it.
 */
export function checkSilenceAfterEnding(simulation: Simulation): Check {
  const { phone } = simulation;
  let previousAlert = phone.state.systemAlarms.alert;
  let previousNotification = phone.state.notifications.delivered.at(-1);

  return (_previous, { state }) => {
    const { alert } = phone.state.systemAlarms;
    const notification = phone.state.notifications.delivered.at(-1);
    if (simulation.isSynced && !isRinging(state)) {
      const isAppInControl =
        phone.appStatus === "foreground" &&
        !simulation.observer.hasUnreadableKeys;
      assert.ok(
        !alert || (alert === previousAlert && !isAppInControl),
        `The system alarm ${JSON.stringify(alert?.alarm)} rings without an occurrence`,
      );
      assert.ok(
        notification === previousNotification ||
          !notification?.soundFileName ||
          notification.fireAtMs !== phone.state.epochMs,
        `The notification ${notification?.id} rings without an occurrence`,
      );
      assert.equal(phone.playback, null, "The app plays without an occurrence");
    }
    previousAlert = alert;
    previousNotification = notification;
  };
}
