import { DEFAULT_SOUND } from "../../../src/core/sounds/builtInSounds";
import { HOUR_MS, toEpochMs } from "../../support/time";
import { buildNotification, openFakes } from "./phoneFixtures";

const playback = { source: DEFAULT_SOUND, volume: 1, loop: true };

test("the app's promises settle between two timeouts", async () => {
  const { phone, clock, keyValueStore } = await openFakes();
  const steps = [];
  clock.startTimeout(() => steps.push("second timeout"), 2000);
  clock.startTimeout(
    () => keyValueStore.getItem("docks").then(() => steps.push("read")),
    1000,
  );

  await phone.advanceBy(2000);

  expect(steps).toEqual(["read", "second timeout"]);
});

test("setting the clock does not run a timeout", async () => {
  const { phone, clock } = await openFakes();
  const callback = jest.fn();
  clock.startTimeout(callback, HOUR_MS);

  await phone.setClock("12:00");

  expect(callback).not.toHaveBeenCalled();
});

test("a timeout waits in the background until the app returns", async () => {
  const { phone, clock } = await openFakes();
  const callTimes = [];
  clock.startTimeout(() => callTimes.push(clock.getEpochMs()), 1000);

  await phone.backgroundApp();
  await phone.advanceTo("06:00");
  await phone.openApp();

  expect(callTimes).toEqual([toEpochMs("06:00")]);
});

test("audio keeps timeouts running in the background", async () => {
  const { phone, clock, audioPlayer } = await openFakes();
  const callback = jest.fn();
  audioPlayer.play(playback);
  clock.startTimeout(callback, 1000);

  await phone.backgroundApp();
  await phone.advanceBy(1000);

  expect(callback).toHaveBeenCalledTimes(1);
});

test("closing the app ends its timeouts, listeners, promises and audio", async () => {
  const { phone, clock, appLifecycle, audioPlayer, dockReader } =
    await openFakes();
  const callback = jest.fn();
  clock.startTimeout(callback, 1000);
  appLifecycle.onForeground(callback);
  dockReader.scan().then(callback, callback);
  audioPlayer.play(playback);

  await phone.closeApp();
  await phone.openApp();
  await phone.openApp();
  await phone.advanceBy(HOUR_MS);

  expect(callback).not.toHaveBeenCalled();
  expect(phone.isAudible()).toBe(false);
});

test("a crash lets only the given number of calls take effect", async () => {
  const { phone, notificationScheduler } = await openFakes();
  phone.crashAfterCalls(1);

  await notificationScheduler.schedule(buildNotification({ id: "first" }));
  void notificationScheduler.schedule(buildNotification({ id: "second" }));

  expect(phone.appStatus).toBe("closed");
  expect(phone.state.notifications.pending).toMatchObject([{ id: "first" }]);
});

test("a failing call rejects and has no effect", async () => {
  const { phone, notificationScheduler } = await openFakes({
    faults: { failingCalls: ["notificationScheduler.schedule"] },
  });

  await expect(
    notificationScheduler.schedule(buildNotification()),
  ).rejects.toThrow("Simulated failure");

  expect(phone.state.notifications.pending).toEqual([]);
});

test("reads do not count as scheduling calls", async () => {
  const { phone, notificationScheduler } = await openFakes();

  await notificationScheduler.getPendingIds();
  await notificationScheduler.schedule(buildNotification());

  expect(phone.countSchedulingCalls()).toBe(1);
});

test("the device state survives JSON serialization", async () => {
  const { phone, notificationScheduler } = await openFakes();
  await notificationScheduler.schedule(buildNotification());

  expect(JSON.parse(JSON.stringify(phone.state))).toStrictEqual(phone.state);
});

test("advancing to an earlier time is an error", async () => {
  const { phone } = await openFakes();

  await expect(phone.advanceTo("04:00")).rejects.toThrow("must be 0 or more");
});
