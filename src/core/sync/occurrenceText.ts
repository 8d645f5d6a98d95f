import type { SystemAlarmContent } from "../../models/AlarmPlan";
import type { Occurrence } from "../../models/Occurrence";
import { i18n } from "../i18n/i18n";
import { getAlertFileName } from "../sounds/builtInSounds";

export function getOccurrenceTitle({ label, source }: Occurrence): string {
  return label || i18n.t(`delivery.defaultTitle.${source}`);
}

export function getSystemAlarmContent(
  occurrence: Occurrence,
): SystemAlarmContent {
  const { requireDock, soundId } = occurrence;
  return {
    title: getOccurrenceTitle(occurrence),
    soundFileName: getAlertFileName(soundId),
    openButtonTitle: i18n.t(
      requireDock ? "delivery.scanButton" : "delivery.openButton",
    ),
    requireDock,
  };
}
