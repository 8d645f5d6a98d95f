import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { permissionsAtom } from "../../../atoms/deviceAtoms";
import { requestPermissionAtom } from "../../../atoms/permissionAtoms";
import { useExclusiveTask } from "../../../hooks/useExclusiveTask";
import { usePermissionFix } from "../../../hooks/usePermissionFix";
import type { PermissionName } from "../../../models/Permissions";
import { AlarmClockIllustration } from "./illustrations/AlarmClockIllustration";
import { BlockedAppsIllustration } from "./illustrations/BlockedAppsIllustration";
import { NotificationsIllustration } from "./illustrations/NotificationsIllustration";
import { StepLayout, type StepProgress } from "./StepLayout";

const ILLUSTRATIONS = {
  notifications: <NotificationsIllustration />,
  systemAlarms: <AlarmClockIllustration />,
  screenTime: <BlockedAppsIllustration />,
};

interface PermissionStepProps {
  name: PermissionName;
  progress: StepProgress;
  onNext: () => void;
}

export function PermissionStep({
  name,
  progress,
  onNext,
}: PermissionStepProps) {
  const { t } = useTranslation();
  const status = useAtomValue(permissionsAtom)[name];
  const requestPermission = useSetAtom(requestPermissionAtom);
  const createFixAction = usePermissionFix();
  const { runTask, isRunning } = useExclusiveTask();
  const content = {
    progress,
    illustration: ILLUSTRATIONS[name],
    title: t(`onboarding.${name}.title`),
    message: t(`onboarding.${name}.message`),
  };

  async function requestAndContinue() {
    if ((await runTask(() => requestPermission(name))) === "granted") {
      onNext();
    }
  }

  if (status === "notDetermined" || isRunning) {
    return (
      <StepLayout
        {...content}
        primaryAction={{
          label: t(`onboarding.${name}.allow`),
          loading: isRunning,
          onPress: requestAndContinue,
        }}
        secondaryAction={{
          label: t("onboarding.skip"),
          disabled: isRunning,
          onPress: onNext,
        }}
      />
    );
  }
  const isGranted = status === "granted";
  return (
    <StepLayout
      {...content}
      status={{
        label: t(`onboarding.${name}.${status}`),
        severity: isGranted ? "success" : "warning",
      }}
      primaryAction={{ label: t("common.continue"), onPress: onNext }}
      secondaryAction={isGranted ? undefined : createFixAction(name)}
    />
  );
}
