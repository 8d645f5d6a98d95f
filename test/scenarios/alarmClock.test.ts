import { dismissWithDock } from "../../src/core/commands/ringingCommands";
import { buildAlarm, hallDock } from "../support/builders";
import { startClosedPhone } from "../support/startHeadlessPhone";
import { HOUR_MS, MINUTE_MS, toEpochMs } from "../support/time";

test("an alarm saved on the night that DST starts rings six hours later", async () => {
  const savedAt = toEpochMs("2027-03-27 23:00");
  const { phone } = await startClosedPhone({
    now: savedAt,
    state: { alarms: [buildAlarm({ savedAt })] },
  });

  await phone.advanceBy(6 * HOUR_MS - 1);
  expect(phone.isAudible()).toBe(false);
  await phone.advanceTo(Date.parse("2027-03-28T04:00:00Z"));
  expect(phone.isAudible("systemAlarm")).toBe(true);
});

describe("after a move from Berlin to London with the app closed", () => {
  const tuesdayOccurrenceMs = Date.parse("2027-01-12T07:00:00Z");

  async function travelToLondon() {
    const result = await startClosedPhone({
      state: { alarms: [buildAlarm({ hour: 7 })] },
    });
    const { phone, runWithScan } = result;
    await phone.advanceTo("07:01");
    await phone.openApp();
    await runWithScan(dismissWithDock(), hallDock);
    await phone.closeApp();
    await phone.advanceTo("15:00");
    await phone.setTimeZone("Europe/London");
    return result;
  }

  test("the alarm rings at its wall time in London", async () => {
    const { phone } = await travelToLondon();

    await phone.advanceTo(tuesdayOccurrenceMs - 59 * MINUTE_MS);
    expect(phone.isAudible()).toBe(false);
    await phone.advanceTo(tuesdayOccurrenceMs);
    expect(phone.isAudible("systemAlarm")).toBe(true);
  });

  test("each date has one wake event, at the instant that it rang", async () => {
    const { phone, runWithScan } = await travelToLondon();

    await phone.advanceTo(tuesdayOccurrenceMs + MINUTE_MS);
    await phone.openApp();
    await runWithScan(dismissWithDock(), hallDock);

    expect(phone.readStored("wakeEvents")).toMatchObject([
      { firedAt: toEpochMs("07:00"), method: "dock" },
      { firedAt: tuesdayOccurrenceMs, method: "dock" },
    ]);
  });
});

describe("when the clock is set from 08:00 to 09:55 before a 10:00 alarm", () => {
  async function setClockForward() {
    const result = await startClosedPhone({
      now: "08:00",
      state: { alarms: [buildAlarm({ hour: 10 })] },
    });
    await result.phone.setClock("09:55");
    await result.phone.advanceBy(5 * MINUTE_MS);
    return result;
  }

  test("it rings five minutes later", async () => {
    const { phone } = await setClockForward();

    expect(phone.isAudible("systemAlarm")).toBe(true);
  });

  test("it does not ring again when the original delay has elapsed", async () => {
    const { phone, runWithScan } = await setClockForward();
    await phone.openApp();
    await runWithScan(dismissWithDock(), hallDock);

    await phone.advanceTo("11:55");

    expect(phone.isAudible()).toBe(false);
    expect(phone.readStored("wakeEvents")).toHaveLength(1);
  });
});

describe("when the app stays closed for three days", () => {
  const dates = ["2027-01-11", "2027-01-12", "2027-01-13"];

  test("a daily alarm rings on each of them", async () => {
    const { phone } = await startClosedPhone({
      state: { alarms: [buildAlarm()] },
    });

    for (const date of dates) {
      await phone.advanceTo(`${date} 05:59`);
      expect(phone.isAudible()).toBe(false);
      await phone.advanceTo(`${date} 06:00`);
      expect(phone.isAudible("systemAlarm")).toBe(true);
    }
  });

  test("the next launch records three missed alarms", async () => {
    const { phone } = await startClosedPhone({
      state: { alarms: [buildAlarm()] },
    });

    await phone.advanceTo("2027-01-14 05:00");
    await phone.openApp();

    expect(phone.readStored("wakeEvents")).toMatchObject(
      dates.map((date) => ({
        firedAt: toEpochMs(`${date} 06:00`),
        dismissedAt: null,
        method: "missed",
      })),
    );
  });
});
