export interface LiveActivityContent {
  /** The session id. */
  id: string;
  kind: "timer" | "block" | "pause";
  title: string;
  /** Replaces `title` and the countdown once `endMs` has passed. */
  finishedTitle: string;
  startMs: number;
  /** Null counts up from `startMs`. */
  endMs: number | null;
}

export interface LiveActivityController {
  /** The activities that have not ended, including the finished (stale) ones. */
  getActivities(): Promise<LiveActivityContent[]>;
  /** Rejects in the background. Does nothing if Live Activities are turned off. */
  startActivity(content: LiveActivityContent): Promise<void>;
  updateActivity(content: LiveActivityContent): Promise<void>;
  /** Removes the activity from the Lock Screen at once. */
  endActivity(id: string): Promise<void>;
}
