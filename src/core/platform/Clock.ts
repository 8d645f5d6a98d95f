/** Cancels a timeout or a subscription. */
export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. The user can move it either way. */
  getEpochMs(): number;
  /** The current IANA time zone name. */
  getTimeZone(): string;
  /** `delayMs` is elapsed time, which a change of the clock does not affect. */
  startTimeout(callback: () => void, delayMs: number): Unsubscribe;
}
