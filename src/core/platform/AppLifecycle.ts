import type { Unsubscribe } from "./Clock";

export interface AppLifecycle {
  /** True under a system sheet too, where iOS reports "inactive". */
  isInForeground(): boolean;
  /** Calls `listener` each time the app becomes active. */
  onForeground(listener: () => void): Unsubscribe;
  /** Opens the app's page in iOS Settings. */
  openSystemSettings(): Promise<void>;
}
