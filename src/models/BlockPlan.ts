// The DeviceActivity extension runs without JavaScript, so it reads this plan
// from the App Group. ios/DaydockKit declares the same records.

/** Half-open: includes `startMs` and excludes `endMs`. */
export interface Interval {
  startMs: number;
  endMs: number;
}

/** Wall-clock minutes since Sunday 00:00. `endMinute` may exceed one week. */
export interface WeeklyRange {
  startMinute: number;
  endMinute: number;
}

export interface Restrictions {
  denyRemoval: boolean;
  denyInstall: boolean;
  denyPurchases: boolean;
  denyMature: boolean;
  requireAutomaticTime: boolean;
}

/**
 * `active = blocked || (weekly && !released)` applies the restrictions, and
 * `shielded = active && !paused` also applies the shields.
 */
export interface GroupPlan {
  groupId: string;
  selectionToken: string;
  restrictions: Restrictions;
  weeklyRanges: WeeklyRange[];
  /** A null `endMs` never ends. */
  blockedIntervals: { startMs: number; endMs: number | null }[];
  releasedIntervals: Interval[];
  pause: Interval | null;
}

/**
 * Requests extension callbacks. Every callback evaluates the whole plan, so an
 * activity belongs to no group. `name` is derived from the other fields.
 */
export type MonitoredActivity =
  /** Local wall clock. `endMinute` less than `startMinute` runs overnight. */
  | { kind: "daily"; name: string; startMinute: number; endMinute: number }
  | { kind: "once"; name: string; endMs: number };

export interface BlockPlan {
  groups: GroupPlan[];
  activities: MonitoredActivity[];
  /** The plan is evaluated this far ahead, because a callback can be early. */
  boundaryToleranceMs: number;
}
