import type { LiveActivityController } from "../../../src/core/platform/LiveActivityController";
import type { AppProcess } from "../AppProcess";
import { listActiveActivities } from "../system/liveActivities";

export function createLiveActivityController(
  process: AppProcess,
): LiveActivityController {
  const { state } = process;
  const removeActivity = (id: string) => {
    state.liveActivities = state.liveActivities.filter(
      ({ content }) => content.id !== id,
    );
  };
  return {
    getActivities: () =>
      process.call("liveActivityController.getActivities", () =>
        listActiveActivities(state),
      ),
    startActivity: (content) =>
      process.call("liveActivityController.startActivity", () => {
        if (!process.isInForeground) {
          throw new Error(
            `Live Activity "${content.id}" cannot start in the background`,
          );
        }
        if (state.settings.areLiveActivitiesEnabled) {
          removeActivity(content.id);
          state.liveActivities.push({
            content,
            startElapsedMs: state.elapsedMs,
          });
        }
      }),
    updateActivity: (content) =>
      process.call("liveActivityController.updateActivity", () => {
        state.liveActivities = state.liveActivities.map((activity) =>
          activity.content.id === content.id
            ? { ...activity, content }
            : activity,
        );
      }),
    endActivity: (id) =>
      process.call("liveActivityController.endActivity", () =>
        removeActivity(id),
      ),
  };
}
