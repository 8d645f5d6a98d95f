import "./support/nativeNotifee";

import { EventType } from "@notifee/react-native";
import { DeviceEventEmitter, NativeModules } from "react-native";

import { createNotificationScheduler } from "../../src/ios/createNotificationScheduler";

const NOW_MS = Date.parse("2027-01-11T06:00:00Z");
const NOTIFICATION = {
  id: "alarm-1",
  fireAtMs: NOW_MS + 60_000,
  title: "Wake up",
  body: "Scan your dock",
  soundFileName: "drift.wav",
  interruptionLevel: "timeSensitive",
  presentInForeground: false,
};

const nativeModule = NativeModules.NotifeeApiModule;
const scheduler = createNotificationScheduler();

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW_MS });
});

/** Resolves to the arguments that the native module received. */
async function scheduleNotification(overrides) {
  await scheduler.schedule({ ...NOTIFICATION, ...overrides });
  const [notification, trigger] =
    nativeModule.createTriggerNotification.mock.lastCall;
  return { ...notification, trigger };
}

function buildSettings(authorizationStatus, criticalAlert) {
  return { authorizationStatus, ios: { criticalAlert } };
}

function emitEvent(type) {
  DeviceEventEmitter.emit("app.notifee.notification-event", { type });
}

describe("permission", () => {
  test.each([
    [-1, "notDetermined"],
    [0, "denied"],
    [1, "granted"],
    [2, "notDetermined"],
  ])("authorization status %d reads as %s", async (code, expectedStatus) => {
    nativeModule.getNotificationSettings.mockResolvedValue(
      buildSettings(code, 0),
    );

    expect((await scheduler.getPermission()).status).toBe(expectedStatus);
  });

  test("critical alerts are not granted without the entitlement", async () => {
    nativeModule.getNotificationSettings.mockResolvedValue(
      buildSettings(1, -1),
    );

    expect((await scheduler.getPermission()).criticalAlertsGranted).toBe(false);
  });

  test("a request includes critical alerts", async () => {
    nativeModule.requestPermission.mockImplementation(async (options) =>
      buildSettings(options.sound ? 1 : 0, options.criticalAlert ? 1 : 0),
    );

    expect(await scheduler.requestPermission()).toEqual({
      status: "granted",
      criticalAlertsGranted: true,
    });
  });
});

describe("schedule", () => {
  test("creates a one-shot trigger with the text and the sound", async () => {
    expect(await scheduleNotification()).toMatchObject({
      id: "alarm-1",
      title: "Wake up",
      body: "Scan your dock",
      ios: { sound: "drift.wav", interruptionLevel: "timeSensitive" },
      trigger: { timestamp: NOTIFICATION.fireAtMs, repeatFrequency: -1 },
    });
  });

  test("names the system sound, because no sound means silence", async () => {
    const { ios } = await scheduleNotification({ soundFileName: null });

    expect(ios.sound).toBe("default");
  });

  test("plays a critical alert at full volume", async () => {
    const { ios } = await scheduleNotification({
      interruptionLevel: "critical",
    });

    expect(ios).toMatchObject({ critical: true, criticalVolume: 1 });
  });

  test("uses no critical sound at a lower level", async () => {
    expect((await scheduleNotification()).ios.critical).toBeUndefined();
  });

  test.each([true, false])(
    "presentInForeground %s sets every presentation but the badge",
    async (presentInForeground) => {
      const { ios } = await scheduleNotification({ presentInForeground });

      expect(ios.foregroundPresentationOptions).toEqual({
        alert: presentInForeground,
        banner: presentInForeground,
        list: presentInForeground,
        sound: presentInForeground,
        badge: false,
      });
    },
  );

  test("rounds a fraction of a second up", async () => {
    const { trigger } = await scheduleNotification({ fireAtMs: NOW_MS + 1 });

    expect(trigger.timestamp).toBe(NOW_MS + 1000);
  });

  test("rejects an instant that is not in the future", async () => {
    await expect(scheduleNotification({ fireAtMs: NOW_MS })).rejects.toThrow(
      "must be in the future",
    );
  });
});

test("the pending ids are those of the trigger notifications", async () => {
  nativeModule.getTriggerNotificationIds.mockResolvedValue(["a", "b"]);

  expect(await scheduler.getPendingIds()).toEqual(["a", "b"]);
});

test.each([[["a", "b"]], [[]]])(
  "cancel(%j) cancels only those",
  async (ids) => {
    await scheduler.cancel(ids);

    expect(nativeModule.cancelTriggerNotificationsWithIds).toHaveBeenCalledWith(
      ids,
    );
  },
);

test("clearDelivered removes the displayed notifications", async () => {
  await scheduler.clearDelivered();

  expect(nativeModule.cancelDisplayedNotifications).toHaveBeenCalledTimes(1);
});

describe("onDeliveredOrPressed", () => {
  test.each([
    ["DELIVERED", 1],
    ["PRESS", 1],
    ["DISMISSED", 0],
    ["TRIGGER_NOTIFICATION_CREATED", 0],
  ])("%s calls the listener %d times", (eventName, expectedCallCount) => {
    const listener = jest.fn();
    scheduler.onDeliveredOrPressed(listener);

    emitEvent(EventType[eventName]);

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });

  test("stops after unsubscribing", () => {
    const listener = jest.fn();
    const unsubscribe = scheduler.onDeliveredOrPressed(listener);

    unsubscribe();
    emitEvent(EventType.PRESS);

    expect(listener).not.toHaveBeenCalled();
  });
});
