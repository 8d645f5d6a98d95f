import {
  assertInvariants,
  assertOpenEqualsClosed,
  DEFAULT_SEED,
} from "./properties";
import { Statistics } from "./Statistics";

/** The invariants prove nothing about a state that no scenario reaches. */
const REQUIRED_STATES = [
  "ready alarm was audible",
  "dock alarm had a follow-up",
  "overlapping occurrences",
  "alarm ended by dock",
  "alarm ended by stop",
  "alarm ended by pass",
  "alarm ended by missed",
  "block ended by dock",
  "block ended by pass",
  "block ended by cancel",
  "block ended by expiry",
  "block ended by scheduleEnd",
  "Stop without intent",
  "edit lock held",
  "64 notifications pending",
  "event dismissEarly",
  "event pauseSession",
  "event setTimeZone",
  "event shiftClock",
  "event togglePermission",
  "outcome crashed",
  "outcome dockNotAccepted",
  "outcome noPassesLeft",
  "outcome storageUnreadable",
];

const TIMEOUT_MS = 300_000;

test(
  "the invariants hold through random weeks",
  async () => {
    const statistics = new Statistics();

    await assertInvariants(DEFAULT_SEED, 50, statistics);

    expect(REQUIRED_STATES.filter((name) => !statistics.counts[name])).toEqual(
      [],
    );
  },
  TIMEOUT_MS,
);

test(
  "a week gives the same shields and history with the app open or closed",
  async () => {
    const statistics = new Statistics();

    await assertOpenEqualsClosed(DEFAULT_SEED, 2, statistics);

    expect(statistics.counts["compared records"]).toBeGreaterThan(0);
  },
  TIMEOUT_MS,
);
