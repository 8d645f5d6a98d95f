import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { docksAtom } from "../../../atoms/stateAtoms";
import { useDockPairing } from "../../../hooks/useDockPairing";
import { DOCK_ICON } from "../../../ui/Icon";
import { PairingIllustration } from "./illustrations/PairingIllustration";
import { StepLayout, type StepProgress } from "./StepLayout";

interface PairingStepProps {
  progress: StepProgress;
  onComplete: () => void;
}

export function PairingStep({ progress, onComplete }: PairingStepProps) {
  const { t } = useTranslation();
  const [pairedDock] = useAtomValue(docksAtom);
  const { startPairing, isScanning, pairingDialog } = useDockPairing();
  const illustration = (
    <PairingIllustration
      isPaired={pairedDock !== undefined}
      isScanning={isScanning}
    />
  );

  return (
    <>
      {pairedDock ? (
        <StepLayout
          progress={progress}
          illustration={illustration}
          title={t("onboarding.pairing.pairedTitle")}
          message={t("onboarding.pairing.pairedMessage")}
          status={{
            label: t("onboarding.pairing.paired", {
              dockName: pairedDock.name,
            }),
            severity: "success",
          }}
          primaryAction={{ label: t("onboarding.finish"), onPress: onComplete }}
        />
      ) : (
        <StepLayout
          progress={progress}
          illustration={illustration}
          title={t("onboarding.pairing.title")}
          message={t("onboarding.pairing.message")}
          primaryAction={{
            label: t("onboarding.pairing.pair"),
            icon: DOCK_ICON,
            loading: isScanning,
            onPress: startPairing,
          }}
          secondaryAction={{
            label: t("onboarding.skip"),
            disabled: isScanning,
            onPress: onComplete,
          }}
        />
      )}
      {pairingDialog}
    </>
  );
}
