import { createSystemAlarmScheduler } from "../../src/ios/createSystemAlarmScheduler";
import nativeModule from "../../src/ios/specs/NativeSystemAlarmScheduler";
import alarmPlan from "../fixtures/native/alarm-plan.json";
import scheduledAlarms from "../fixtures/native/scheduled-alarms.json";
import stopLog from "../fixtures/native/stop-log.json";

jest.mock("../../src/ios/specs/NativeSystemAlarmScheduler", () => ({}));

const scheduler = createSystemAlarmScheduler();
const [alarm] = alarmPlan.alarms;

test.each([
  ["getAuthorizationStatus", "notDetermined"],
  ["requestAuthorization", "granted"],
  ["getAlarmPlan", alarmPlan],
  ["getScheduledAlarms", scheduledAlarms],
  ["readStopLog", stopLog],
])("%s parses the native JSON", async (method, value) => {
  nativeModule[method] = async () => JSON.stringify(value);

  expect(await scheduler[method]()).toEqual(value);
});

test.each([
  ["setAlarmPlan", alarmPlan, JSON.stringify(alarmPlan)],
  ["scheduleAlarm", alarm, JSON.stringify(alarm)],
  ["cancelAlarm", alarm.id, alarm.id],
  ["stopAlarm", alarm.id, alarm.id],
  ["trimStopLog", 2, 2],
])("%s passes its argument on", async (method, argument, expected) => {
  nativeModule[method] = jest.fn();

  await scheduler[method](argument);

  expect(nativeModule[method]).toHaveBeenCalledWith(expected);
});

test("rejects when iOS refuses an alarm", async () => {
  nativeModule.scheduleAlarm = () =>
    Promise.reject(new Error("maximumLimitReached"));

  await expect(scheduler.scheduleAlarm(alarm)).rejects.toThrow(
    "maximumLimitReached",
  );
});

test("removes the native subscription when the listener unsubscribes", () => {
  const remove = jest.fn();
  nativeModule.onStopLogged = jest.fn(() => ({ remove }));
  const listener = jest.fn();

  scheduler.onStopLogged(listener)();

  expect(nativeModule.onStopLogged).toHaveBeenCalledWith(listener);
  expect(remove).toHaveBeenCalledTimes(1);
});
