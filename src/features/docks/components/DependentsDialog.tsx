import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { alarmsAtom, blockGroupsAtom } from "../../../atoms/stateAtoms";
import { getMinuteOfDay } from "../../../core/time/getNextOccurrence";
import { useFormatters } from "../../../hooks/useFormatters";
import type { DockDependent } from "../../../models/Refusal";
import { Dialog } from "../../../ui/Dialog";
import { DOCK_ICON } from "../../../ui/Icon";
import { ListRow } from "../../../ui/ListRow";
import { ListSection } from "../../../ui/ListSection";

interface DependentsDialogProps {
  dockName: string;
  dependents: DockDependent[];
  onClose: () => void;
}

/** Explains a refused unpairing by naming everything that needs the dock. */
export function DependentsDialog({
  dockName,
  dependents,
  onClose,
}: DependentsDialogProps) {
  const { t } = useTranslation();
  const { formatMinuteOfDay } = useFormatters();
  const dependentIds = new Set(dependents.map(({ id }) => id));
  const isDependent = ({ id }: { id: string }) => dependentIds.has(id);
  const alarms = useAtomValue(alarmsAtom).filter(isDependent);
  const groups = useAtomValue(blockGroupsAtom).filter(isDependent);

  return (
    <Dialog
      visible
      icon={DOCK_ICON}
      tone="wake"
      title={t("docks.inUse.title", { dockName })}
      message={t("docks.inUse.message")}
      actions={[{ label: t("common.ok"), onPress: onClose }]}
      onDismiss={onClose}
    >
      <ListSection inDialog>
        {alarms.map((alarm) => (
          <ListRow
            key={alarm.id}
            icon="alarm"
            title={alarm.label || t("delivery.defaultTitle.alarm")}
            hint={t("docks.inUse.alarm", {
              time: formatMinuteOfDay(getMinuteOfDay(alarm)),
            })}
          />
        ))}
        {groups.map(({ id, name }) => (
          <ListRow
            key={id}
            icon="shield-outline"
            title={name}
            hint={t("docks.inUse.group")}
          />
        ))}
        {dependents.some(({ kind }) => kind === "timer") && (
          <ListRow
            icon="timer-sand"
            title={t("delivery.defaultTitle.timer")}
            hint={t("docks.inUse.timer")}
          />
        )}
      </ListSection>
    </Dialog>
  );
}
