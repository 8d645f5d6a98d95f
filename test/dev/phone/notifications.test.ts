import { toEpochMs } from "../../support/time";
import { buildNotification, openFakes } from "./phoneFixtures";

async function scheduleAndClose(options = {}, overrides = {}) {
  const { phone, notificationScheduler } = await openFakes(options);
  await notificationScheduler.schedule(buildNotification(overrides));
  await phone.closeApp();
  return phone;
}

test("the 65th notification evicts the oldest and counts as an overflow", async () => {
  const { phone, notificationScheduler } = await openFakes();

  for (let index = 0; index < 65; index += 1) {
    await notificationScheduler.schedule(buildNotification({ id: `${index}` }));
  }

  const ids = await notificationScheduler.getPendingIds();
  expect([ids.length, ids[0]]).toEqual([64, "1"]);
  expect(phone.state.notifications.overflowCount).toBe(1);
});

test("a timestamp that is not in the future rejects", async () => {
  const { notificationScheduler } = await openFakes({ now: "06:00" });

  await expect(
    notificationScheduler.schedule(buildNotification()),
  ).rejects.toThrow("is not after");
});

test("a notification follows the wall clock after a zone change", async () => {
  const phone = await scheduleAndClose();

  await phone.setTimeZone("Europe/London");
  await phone.advanceTo(toEpochMs("06:00", "Europe/London"));

  expect(phone.isAudible("notification")).toBe(true);
});

test.each([
  ["timeSensitive", true, false],
  ["critical", false, false],
  ["critical", true, true],
])(
  "in silent mode, %s with critical alerts allowed: %s is audible: %s",
  async (interruptionLevel, areCriticalAlertsAllowed, expected) => {
    const phone = await scheduleAndClose(
      { settings: { isSilent: true, areCriticalAlertsAllowed } },
      { interruptionLevel },
    );

    await phone.advanceTo("06:00");

    expect(phone.isAudible()).toBe(expected);
  },
);

test("nothing is delivered while notifications are denied", async () => {
  const phone = await scheduleAndClose({
    permissions: { notifications: "denied" },
  });

  await phone.advanceTo("06:00");

  expect(phone.state.notifications.delivered).toEqual([]);
});

test("the open app is notified of a delivery one second late", async () => {
  const { phone, notificationScheduler, clock } = await openFakes();
  const eventTimes = [];
  notificationScheduler.onDeliveredOrPressed(() =>
    eventTimes.push(clock.getEpochMs()),
  );
  await notificationScheduler.schedule(buildNotification());

  await phone.advanceTo("06:01");

  expect(eventTimes).toEqual([toEpochMs("06:00:01")]);
});
