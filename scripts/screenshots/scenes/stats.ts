import type { PreviewPhone } from "../../../test/e2e/support/PreviewPhone";
import {
  buildEndedSession,
  buildPassUse,
  buildWakeEvent,
} from "../../../test/support/builders";
import {
  DAY_MS,
  HOUR_MS,
  SECOND_MS,
  toEpochMs,
} from "../../../test/support/time";
import type { Scene } from "../Scene";

/** Today first, repeated for each earlier week. */
const BLOCKED_HOURS = [4.7, 0, 2, 7.4, 9.2, 6.5, 8];

const sessions = Array.from({ length: 28 }, (_item, daysAgo) => {
  const startedAt = toEpochMs("09:00") - daysAgo * DAY_MS;
  const hours =
    (BLOCKED_HOURS[daysAgo % 7] ?? 0) * (1 - Math.floor(daysAgo / 7) / 6);
  return buildEndedSession({
    id: `session-${daysAgo}`,
    startedAt,
    endedAt: startedAt + Math.round(hours * HOUR_MS),
  });
}).reverse();

const wakeEvents = [14, 13, 12, 11, 10, 7, 5, 4, 3, 0].map((daysAgo) => {
  const firedAt = toEpochMs("06:30") - daysAgo * DAY_MS;
  return daysAgo === 4
    ? buildWakeEvent({ firedAt, method: "missed" })
    : buildWakeEvent({
        firedAt,
        dismissedAt: firedAt + (56 + 6 * daysAgo) * SECOND_MS,
        method: daysAgo === 11 ? "pass" : "dock",
      });
});

const passUses = [
  buildPassUse({ usedAt: toEpochMs("2026-12-31 06:32") }),
  buildPassUse({
    id: "pass-2",
    usedAt: toEpochMs("2027-01-02 15:00"),
    reason: "system",
    targetKind: "block",
    isRevocation: true,
  }),
  buildPassUse({
    id: "pass-3",
    usedAt: toEpochMs("2027-01-08 13:10"),
    reason:
      "Needed the group chat to find my friends at the station, and the dock was at home.",
    targetKind: "block",
  }),
];

const options = { now: "20:05", state: { sessions, wakeEvents, passUses } };

function openStats(phone: PreviewPhone) {
  return phone.openTab("Stats");
}

async function openHistory(phone: PreviewPhone) {
  await openStats(phone);
  await phone.pressButtons(/^History/);
}

function chooseSegment(phone: PreviewPhone, name: string) {
  return phone.screen.getByRole("radio", { name }).click();
}

export const scenes: Scene[] = [
  { name: "week", options, prepare: openStats },
  {
    name: "month",
    options,
    async prepare(phone) {
      await openStats(phone);
      await chooseSegment(phone, "30 days");
    },
  },
  { name: "empty", prepare: openStats },
  {
    name: "unreadable",
    options: { state: { unreadableKeys: ["wakeEvents"] } },
    prepare: openStats,
  },
  { name: "mornings", options, prepare: openHistory },
  {
    name: "passes",
    options,
    async prepare(phone) {
      await openHistory(phone);
      await chooseSegment(phone, "Passes");
    },
  },
  {
    name: "blocks-only",
    options: { ...options, state: { sessions } },
    prepare: openStats,
  },
  {
    name: "no-mornings",
    options: { ...options, state: { sessions } },
    prepare: openHistory,
  },
];
