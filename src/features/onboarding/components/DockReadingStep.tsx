import { useTranslation } from "react-i18next";

import { ScanIllustration } from "./illustrations/ScanIllustration";
import { StepLayout, type StepProgress } from "./StepLayout";

interface DockReadingStepProps {
  progress: StepProgress;
  isSupported: boolean;
  onNext: () => void;
  onComplete: () => void;
}

/** iOS has no NFC permission, so skipping this step only skips the pairing offer. */
export function DockReadingStep({
  progress,
  isSupported,
  onNext,
  onComplete,
}: DockReadingStepProps) {
  const { t } = useTranslation();
  const illustration = <ScanIllustration isSupported={isSupported} />;

  if (!isSupported) {
    return (
      <StepLayout
        progress={progress}
        illustration={illustration}
        title={t("onboarding.dockReading.unsupportedTitle")}
        message={t("onboarding.dockReading.unsupportedMessage")}
        status={{
          label: t("onboarding.dockReading.unsupported"),
          severity: "warning",
        }}
        primaryAction={{ label: t("onboarding.finish"), onPress: onComplete }}
      />
    );
  }
  return (
    <StepLayout
      progress={progress}
      illustration={illustration}
      title={t("onboarding.dockReading.title")}
      message={t("onboarding.dockReading.message")}
      status={{
        label: t("onboarding.dockReading.supported"),
        severity: "success",
      }}
      primaryAction={{ label: t("common.continue"), onPress: onNext }}
      secondaryAction={{ label: t("onboarding.skip"), onPress: onComplete }}
    />
  );
}
