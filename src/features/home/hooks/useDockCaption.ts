import { useTranslation } from "react-i18next";

import type {
  DockAction,
  DockTarget,
  UnblockAction,
} from "../../../core/docks/getDockAction";
import { formatSelection } from "../../../core/i18n/formatSelection";
import type { ZonedInstant } from "../../../core/time/localTime";
import { useFormatters } from "../../../hooks/useFormatters";

/** Above this count the caption summarizes instead of listing names. */
const MAX_LISTED_NAME_COUNT = 3;

/** Returns the text that says beforehand what the dock button does. */
export function useDockCaption(action: DockAction, now: ZonedInstant): string {
  const { t } = useTranslation();
  const { formatList, formatTimeAndDay } = useFormatters();

  function formatBlock(targets: [DockTarget, ...DockTarget[]]) {
    if (targets.length === 1) {
      const { name, selection } = targets[0].group;
      return t("home.dock.block", {
        groupName: name,
        selection: formatSelection(selection),
      });
    }
    if (
      targets.flatMap(({ dockNames }) => dockNames).length >
      MAX_LISTED_NAME_COUNT
    ) {
      return t("home.dock.blockScannedGroup");
    }
    return targets
      .map(({ group, dockNames }) =>
        t("home.dock.blockPerDock", {
          dockNames: formatList(dockNames, "disjunction"),
          groupName: group.name,
        }),
      )
      .join(" · ");
  }

  function formatUnblock({ groupNames, endsTimer, nextBlock }: UnblockAction) {
    const actionText = t(
      endsTimer ? "home.dock.unblockAndEndTimer" : "home.dock.unblock",
      {
        groupNames:
          groupNames.length > MAX_LISTED_NAME_COUNT
            ? t("home.dock.allGroups", { count: groupNames.length })
            : formatList(groupNames),
      },
    );
    return nextBlock
      ? t(groupNames.length === 1 ? "home.dock.until" : "home.dock.nextBlock", {
          action: actionText,
          groupName: nextBlock.groupName,
          time: formatTimeAndDay(nextBlock.startMs, now),
        })
      : actionText;
  }

  switch (action.kind) {
    case "block":
      return formatBlock(action.targets);
    case "unblock":
      return formatUnblock(action);
    case "chooseApps":
      return t("home.dock.chooseApps", { groupName: action.group.name });
    default:
      return t(`home.dock.${action.kind}`);
  }
}
