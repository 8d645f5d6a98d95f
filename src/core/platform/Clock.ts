/** Cancels a timeout or a subscription. */
export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. The user can move it either way. */
  getEpochMs(): number;
  /** The current IANA time zone name. */
  getTimeZone(): string;
  /** A change of the clock can shift a timeout, so restart it on foreground. */
  startTimeout(callback: () => void, delayMs: number): Unsubscribe;
}
