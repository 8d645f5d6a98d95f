import isEqual from "fast-deep-equal";

import { findById } from "../../models/recordLists";
import type { ActiveSession } from "../../models/Session";
import type { StoredState } from "../../models/StoredState";
import { findRunningPause } from "../blocks/sessions";
import { i18n } from "../i18n/i18n";
import type { AppDependencies } from "../platform/AppDependencies";
import type { LiveActivityContent } from "../platform/LiveActivityController";
import { settleAll } from "./settleAll";
import type { SyncInput } from "./SyncInput";

/** More would crowd the Lock Screen, and iOS limits their count. */
const MAX_LIVE_ACTIVITY_COUNT = 3;

function createContent(
  state: StoredState,
  session: ActiveSession,
  nowMs: number,
): LiveActivityContent {
  const groupName = findById(state.blockGroups, session.groupId)?.name;
  const pause = findRunningPause(session, nowMs);
  const sessionKind = session.kind === "timer" ? "timer" : "block";
  const kind = pause ? "pause" : sessionKind;
  return {
    id: session.id,
    kind,
    title: i18n.t(`delivery.liveActivity.${kind}.title`, { groupName }),
    finishedTitle: i18n.t(`delivery.liveActivity.${kind}.finishedTitle`, {
      groupName,
    }),
    ...(pause ?? { startMs: session.startedAt, endMs: session.plannedEnd }),
  };
}

export async function syncLiveActivities(
  { liveActivityController: controller, appLifecycle }: AppDependencies,
  { state, now }: SyncInput,
  failedGroupIds: readonly string[],
): Promise<void> {
  const contents = state.activeState.sessions
    .filter(({ groupId }) => !groupId || !failedGroupIds.includes(groupId))
    .map((session) => createContent(state, session, now.epochMs))
    .sort(
      (first, second) =>
        Number(second.kind === "timer") - Number(first.kind === "timer"),
    )
    .slice(0, MAX_LIVE_ACTIVITY_COUNT);
  const activities = await controller.getActivities();

  await settleAll(
    activities
      .filter(({ id }) => !findById(contents, id))
      .map(({ id }) => controller.endActivity(id)),
  );
  await settleAll(
    contents.map(async (content) => {
      const activity = findById(activities, content.id);
      if (activity && !isEqual(activity, content)) {
        await controller.updateActivity(content);
      } else if (!activity && appLifecycle.isInForeground()) {
        await controller.startActivity(content);
      }
    }),
  );
}
