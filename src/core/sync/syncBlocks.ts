import isEqual from "fast-deep-equal";

import type { BlockPlan, GroupPlan } from "../../models/BlockPlan";
import type { StoredState } from "../../models/StoredState";
import type { ScreenTimeGate } from "../platform/ScreenTimeGate";
import type { ZonedInstant } from "../time/localTime";
import { compileBlockPlan } from "./compileBlockPlan";
import { evaluateGroupPlan } from "./evaluateGroupPlan";

export interface BlockSyncResult {
  /** Whether iOS refused the plan, so that a block may not start or end on time. */
  hasPlanFailed: boolean;
  /** The groups whose shields iOS did not set or clear. */
  failedGroupIds: string[];
}

async function storeBlockPlan(gate: ScreenTimeGate, plan: BlockPlan) {
  const [storedPlan, activityNames] = await Promise.all([
    gate.getBlockPlan(),
    gate.getActivityNames(),
  ]);
  const isCurrent =
    (storedPlan ? isEqual(plan, storedPlan) : plan.groups.length === 0) &&
    plan.activities.length === activityNames.length &&
    plan.activities.every(({ name }) => activityNames.includes(name));
  if (!isCurrent) {
    await gate.setBlockPlan(plan);
  }
}

async function applyGroupStatus(
  gate: ScreenTimeGate,
  group: GroupPlan,
  instant: ZonedInstant,
): Promise<void> {
  const status = evaluateGroupPlan(group, instant);
  if (status === "clear") {
    await gate.clearShield(group.groupId);
  } else {
    const token = status === "shielded" ? group.selectionToken : null;
    await gate.applyShield(group.groupId, token, group.restrictions);
  }
}

/** Stores the plan and sets every group's shields, which repairs a lost callback. */
export async function syncBlocks(
  gate: ScreenTimeGate,
  state: StoredState,
  now: ZonedInstant,
): Promise<BlockSyncResult> {
  const plan = compileBlockPlan(state, now);
  const [planResult] = await Promise.allSettled([storeBlockPlan(gate, plan)]);

  // Uses the extension's tolerance, or this would revert a callback that came early.
  const instant = { ...now, epochMs: now.epochMs + plan.boundaryToleranceMs };
  const groupResults = await Promise.allSettled(
    plan.groups.map((group) => applyGroupStatus(gate, group, instant)),
  );
  return {
    hasPlanFailed: planResult.status === "rejected",
    failedGroupIds: plan.groups
      .filter((_group, index) => groupResults[index]?.status === "rejected")
      .map(({ groupId }) => groupId),
  };
}
