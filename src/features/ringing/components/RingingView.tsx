import { useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { runCommandAtom } from "../../../atoms/commandAtoms";
import { StorageBanner } from "../../../components/StorageBanner";
import { stopRinging } from "../../../core/commands/ringingCommands";
import { formatList } from "../../../core/i18n/formatList";
import { getOccurrenceTitle } from "../../../core/sync/occurrenceText";
import type { Occurrence } from "../../../models/Occurrence";
import { AppText } from "../../../ui/AppText";
import { Button } from "../../../ui/Button";
import { DockIllustration } from "../../../ui/DockIllustration";
import { DOCK_ICON } from "../../../ui/Icon";
import { Column } from "../../../ui/layout";
import { Shake } from "../../../ui/Shake";
import { spacing } from "../../../ui/theme/spacing";
import { useAnnouncement } from "../../../ui/useAnnouncement";
import { useRingingScan } from "../hooks/useRingingScan";
import { GradientScreen } from "./GradientScreen";
import { RingingClock } from "./RingingClock";
import { RingingPrompt } from "./RingingPrompt";
import { ScanOutcomeBanner } from "./ScanOutcomeBanner";

interface RingingViewProps {
  /** Requires a dock if any ringing occurrence does. */
  primaryOccurrence: Occurrence;
  otherOccurrences: Occurrence[];
}

export function RingingView({
  primaryOccurrence,
  otherOccurrences,
}: RingingViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runCommand = useSetAtom(runCommandAtom);
  const { startScan, isScanning, outcome, failureCount } = useRingingScan();
  const { requireDock } = primaryOccurrence;
  const title = getOccurrenceTitle(primaryOccurrence);
  useAnnouncement(title);

  const mainAction = requireDock
    ? {
        label: t("commands.scanDock"),
        icon: DOCK_ICON,
        loading: isScanning,
        onPress: startScan,
      }
    : { label: t("ringing.stop"), onPress: () => runCommand(stopRinging()) };

  const footer = (
    <Column gap="md" style={styles.footer}>
      {requireDock && outcome && <ScanOutcomeBanner outcome={outcome} />}
      <Button {...mainAction} variant="light" size="large" />
      <Button
        variant="lightText"
        label={t("ringing.emergencyPass")}
        onPress={() =>
          navigation.navigate("PassConfirm", { target: { kind: "ringing" } })
        }
      />
    </Column>
  );

  return (
    <GradientScreen footer={footer}>
      <View style={styles.top}>
        <StorageBanner />
      </View>
      <Column>
        <RingingClock />
        <AppText centered role="heading" variant="headline" weight="medium">
          {title}
        </AppText>
        {otherOccurrences.length > 0 && (
          <AppText centered numberOfLines={2}>
            {t("ringing.alsoRinging", {
              titles: formatList(otherOccurrences.map(getOccurrenceTitle)),
            })}
          </AppText>
        )}
      </Column>
      <Shake shakeCount={failureCount} style={styles.illustration}>
        <DockIllustration
          pulsing
          tone="wake"
          glyph={requireDock ? "waves" : "sun"}
          minSize={96}
          size={276}
        />
      </Shake>
      <RingingPrompt occurrence={primaryOccurrence} />
    </GradientScreen>
  );
}

const styles = StyleSheet.create({
  // Takes a small share of the free height; the illustration takes the rest.
  top: { flexGrow: 0.18, paddingTop: spacing.sm },
  illustration: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  footer: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
});
