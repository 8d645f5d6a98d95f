import { useAtomValue } from "jotai";

import { permissionsAtom } from "../../../atoms/deviceAtoms";
import { alarmsAtom, blockGroupsAtom } from "../../../atoms/stateAtoms";
import { PermissionBanner } from "../../../components/PermissionBanner";
import { StorageBanner } from "../../../components/StorageBanner";
import { SyncFailureBanner } from "../../../components/SyncFailureBanner";

/** A missing permission gets a banner only once something depends on it. */
export function HomeBanners() {
  const alarms = useAtomValue(alarmsAtom);
  const groups = useAtomValue(blockGroupsAtom);
  const { notifications } = useAtomValue(permissionsAtom);
  const needsSystemAlarms =
    notifications === "granted" && alarms.some(({ enabled }) => enabled);

  return (
    <>
      <StorageBanner />
      <SyncFailureBanner channel="alarm" />
      <SyncFailureBanner channel="block" />
      {alarms.length > 0 && <PermissionBanner name="notifications" />}
      {needsSystemAlarms && <PermissionBanner name="systemAlarms" />}
      {groups.length > 0 && <PermissionBanner name="screenTime" />}
    </>
  );
}
