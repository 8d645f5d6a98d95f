import { planNotifications } from "../../../src/core/sync/planNotifications";
import {
  buildActiveSession,
  buildAlarm,
  buildOccurrence,
  buildState,
} from "../../support/builders";
import { DAY_MS, HOUR_MS, toEpochMs, toZonedInstant } from "../../support/time";

function planNotificationsFor(
  stateOverrides,
  permissionOverrides = {},
  now = "05:00",
) {
  return planNotifications({
    state: buildState(stateOverrides),
    now: toZonedInstant(now),
    permissions: {
      notifications: "granted",
      systemAlarms: "granted",
      criticalAlertsGranted: false,
      ...permissionOverrides,
    },
  });
}

const listInstants = (notifications) =>
  notifications.map(({ fireAtMs }) => fireAtMs);
const fiftyAlarms = Array.from({ length: 50 }, (_, minute) =>
  buildAlarm({ id: `alarm-${minute}`, minute }),
);

test("alerts every 30 seconds for 5 minutes, then every minute to the missed deadline", () => {
  const notifications = planNotificationsFor({
    alarms: [buildAlarm({ repeatDays: 0 })],
  });

  const offsetsSec = listInstants(notifications).map(
    (epochMs) => (epochMs - toEpochMs("06:00")) / 1000,
  );
  expect(offsetsSec).toEqual([
    ...Array.from({ length: 10 }, (_, index) => index * 30),
    ...Array.from({ length: 25 }, (_, index) => 300 + index * 60),
  ]);
});

test("gives each occurrence of the next 7 days its first alert", () => {
  const instants = listInstants(
    planNotificationsFor({ alarms: [buildAlarm()] }),
  );

  expect(instants).toEqual(
    expect.arrayContaining(
      [0, 1, 2, 3, 4, 5, 6].map(
        (dayCount) => toEpochMs("06:00") + dayCount * DAY_MS,
      ),
    ),
  );
});

test.each(["granted", "denied"])(
  "plans 64 for 50 daily alarms with system alarms %s",
  (systemAlarms) => {
    expect(
      planNotificationsFor({ alarms: fiftyAlarms }, { systemAlarms }),
    ).toHaveLength(64);
  },
);

test("plans one chain for alarms at the same time", () => {
  const alarms = [
    buildAlarm({ id: "plain", repeatDays: 0, requireDock: false }),
    buildAlarm({ repeatDays: 0 }),
  ];

  expect(planNotificationsFor({ alarms })).toHaveLength(35);
});

test("extends the chain of a ringing alarm to its moved deadline", () => {
  const occurrence = buildOccurrence({ lastInteractionAt: toEpochMs("06:20") });

  const notifications = planNotificationsFor(
    { activeState: { ringingOccurrences: [occurrence] } },
    {},
    "06:20",
  );

  expect(notifications.at(-1).fireAtMs).toBe(toEpochMs("06:49"));
});

test("keeps a slot for the end of a timer when alarms fill the budget", () => {
  const timer = buildActiveSession({
    kind: "timer",
    groupId: null,
    plannedEnd: toEpochMs("05:25"),
  });

  const notifications = planNotificationsFor({
    alarms: fiftyAlarms,
    activeState: { sessions: [timer] },
  });

  expect(notifications).toContainEqual(
    expect.objectContaining({
      title: "Focus timer finished",
      fireAtMs: toEpochMs("05:25"),
    }),
  );
});

test.each([
  [true, "critical"],
  [false, "timeSensitive"],
])(
  "with critical alerts granted %s, alerts are %s",
  (criticalAlertsGranted, interruptionLevel) => {
    expect(
      planNotificationsFor(
        { alarms: [buildAlarm()] },
        { criticalAlertsGranted },
      )[0],
    ).toMatchObject({ interruptionLevel });
  },
);

test("without system alarms, reminds on the evening before the plan runs out", () => {
  expect(
    planNotificationsFor(
      { alarms: [buildAlarm()] },
      { systemAlarms: "denied" },
    ).at(-1),
  ).toMatchObject({
    title: "Keep your alarms ringing",
    fireAtMs: toEpochMs("2027-01-17 19:00"),
  });
});

test("reminds an hour before the plan runs out if that evening has passed", () => {
  const notifications = planNotificationsFor(
    { alarms: fiftyAlarms },
    { systemAlarms: "denied" },
  );

  expect(notifications.at(-1).fireAtMs).toBe(toEpochMs("06:29") - HOUR_MS);
});
