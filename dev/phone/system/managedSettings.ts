import { MAX_SELECTION_COUNT } from "../../../src/models/BlockGroup";
import type { Restrictions } from "../../../src/models/BlockPlan";
import type { PhoneState, ShieldStore } from "../PhoneState";
import { decodeToken, SAMPLE_APPS, type SelectedItems } from "../selections";

/** Null clears the group's store. Without authorization, iOS ignores the write. */
export function setShieldStore(
  state: PhoneState,
  groupId: string,
  store: ShieldStore | null,
): void {
  if (store === null) {
    delete state.screenTime.stores[groupId];
  } else if (state.permissions.screenTime === "granted") {
    state.screenTime.stores[groupId] = store;
  }
}

function listShieldedItems(
  { screenTime }: PhoneState,
  kind: keyof SelectedItems,
): string[] {
  return Object.values(screenTime.stores).flatMap(({ token }) => {
    const items = decodeToken(token, screenTime.tokenGeneration);
    const exceedsLimit = Object.values(items).some(
      (names) => names.length > MAX_SELECTION_COUNT,
    );
    return exceedsLimit ? [] : items[kind];
  });
}

export function isAppShielded(state: PhoneState, appName: string): boolean {
  return (
    listShieldedItems(state, "apps").includes(appName) ||
    listShieldedItems(state, "categories").some((category) =>
      SAMPLE_APPS[category]?.includes(appName),
    )
  );
}

export function isWebDomainShielded(
  state: PhoneState,
  webDomain: string,
): boolean {
  return listShieldedItems(state, "webDomains").includes(webDomain);
}

/** The most restrictive store wins. */
export function hasRestriction(
  state: PhoneState,
  name: keyof Restrictions,
): boolean {
  return Object.values(state.screenTime.stores).some(
    ({ restrictions }) => restrictions[name],
  );
}
