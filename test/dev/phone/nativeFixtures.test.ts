import { decideStop } from "../../../dev/phone/system/decideStop";
import groupStatuses from "../../fixtures/native/group-statuses.json";
import stopDecisions from "../../fixtures/native/stop-decisions.json";
import { MINUTE_MS } from "../../support/time";
import { buildGroupPlan, openFakes } from "./phoneFixtures";

test.each(stopDecisions)(
  "the stop intent $name",
  ({ plan, stopLog, systemAlarmId, nowMs, timeZone, expected }) => {
    const { endsPlainOccurrences, followUp } = decideStop(
      plan,
      stopLog,
      systemAlarmId,
      { epochMs: nowMs, timeZone },
    );

    expect({
      endsPlainOccurrences,
      followUp: followUp && {
        atMs: followUp.atMs,
        title: followUp.content.title,
      },
    }).toEqual(expected);
  },
);

async function readStatusAfterCallback(plan, at, timeZone) {
  const callbackMs = Math.ceil(Date.parse(at) / 1000) * 1000;
  const { phone, screenTimeGate } = await openFakes({
    now: callbackMs - MINUTE_MS,
    timeZone,
  });
  const { selectionToken, restrictions } = buildGroupPlan();
  await screenTimeGate.setBlockPlan({
    groups: [{ ...plan, selectionToken, restrictions }],
    activities: [{ kind: "once", name: "callback", endMs: callbackMs }],
    // Callbacks occur at whole seconds, and the fixtures name milliseconds.
    boundaryToleranceMs: Date.parse(at) - callbackMs,
  });
  await phone.closeApp();
  await phone.advanceTo(callbackMs);
  if (phone.isAppShielded("Chatter")) {
    return "shielded";
  }
  return phone.canRemoveApps() ? "clear" : "paused";
}

test.each(groupStatuses)(
  "the monitor extension: $name",
  async ({ plan, timeZone, expected }) => {
    const statuses = await Promise.all(
      expected.map(async ({ at }) => ({
        at,
        status: await readStatusAfterCallback(plan, at, timeZone),
      })),
    );

    expect(statuses).toEqual(expected);
  },
);
