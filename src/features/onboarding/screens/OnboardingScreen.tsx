import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { permissionsAtom } from "../../../atoms/deviceAtoms";
import { updateSettings } from "../../../core/commands/settingsCommands";
import { useCommand } from "../../../hooks/useCommand";
import { DockReadingStep } from "../components/DockReadingStep";
import { BedroomIllustration } from "../components/illustrations/BedroomIllustration";
import { TagsIllustration } from "../components/illustrations/TagsIllustration";
import { PairingStep } from "../components/PairingStep";
import { PermissionStep } from "../components/PermissionStep";
import { StepLayout } from "../components/StepLayout";

const STEP_NAMES = [
  "introduction",
  "tags",
  "notifications",
  "systemAlarms",
  "screenTime",
  "dockReading",
  "pairing",
] as const;

const INFORMATION_ILLUSTRATIONS = {
  introduction: <BedroomIllustration />,
  tags: <TagsIllustration />,
};

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { runCommand, commandDialog } = useCommand();
  const { dockReadingSupported } = useAtomValue(permissionsAtom);
  const [stepIndex, setStepIndex] = useState(0);
  const stepName = STEP_NAMES[stepIndex];

  const progress = {
    stepIndex,
    // Without a tag reader the pairing step is never reached.
    stepCount: STEP_NAMES.length - (dockReadingSupported ? 0 : 1),
    onBack: () => setStepIndex(stepIndex - 1),
  };

  function showNextStep() {
    setStepIndex(stepIndex + 1);
  }

  /** The navigator replaces this screen once the setting is saved. */
  function completeOnboarding() {
    return runCommand(updateSettings({ onboardingCompleted: true }));
  }

  function renderStep() {
    switch (stepName) {
      case "introduction":
      case "tags":
        return (
          <StepLayout
            key={stepName}
            progress={progress}
            illustration={INFORMATION_ILLUSTRATIONS[stepName]}
            title={t(`onboarding.${stepName}.title`)}
            message={t(`onboarding.${stepName}.message`)}
            primaryAction={{
              label: t("common.continue"),
              onPress: showNextStep,
            }}
          />
        );
      case "notifications":
      case "systemAlarms":
      case "screenTime":
        return (
          <PermissionStep
            key={stepName}
            name={stepName}
            progress={progress}
            onNext={showNextStep}
          />
        );
      case "dockReading":
        return (
          <DockReadingStep
            progress={progress}
            isSupported={dockReadingSupported}
            onNext={showNextStep}
            onComplete={completeOnboarding}
          />
        );
      case "pairing":
        return (
          <PairingStep progress={progress} onComplete={completeOnboarding} />
        );
    }
  }

  return (
    <>
      {renderStep()}
      {commandDialog}
    </>
  );
}
