import { useTranslation } from "react-i18next";
import {
  AccessibilityInfo,
  Pressable,
  StyleSheet,
  useWindowDimensions,
} from "react-native";

import { AppText } from "../../../ui/AppText";
import { Figure } from "../../../ui/Figure";
import { Icon } from "../../../ui/Icon";
import { DISABLED_OPACITY, spacing } from "../../../ui/theme/spacing";
import { MAX_TITLE_SCALE } from "../../../ui/theme/typography";
import { useAnnouncement } from "../../../ui/useAnnouncement";
import {
  type Countdown,
  type CountdownMode,
  HOLD_SECONDS,
} from "../hooks/useHoldCountdown";
import { HoldRing } from "./HoldRing";

const COMPACT_RING_SIZE = 72;
const MAX_RING_SIZE = 190;
const RING_TO_WINDOW_HEIGHT_RATIO = 0.27;
/** Tolerates the movement of a touch during the hold, in points. */
const PRESS_RETENTION_OFFSET = 80;

interface HoldButtonProps {
  countdown: Countdown | undefined;
  disabled: boolean;
  /** One short row, which leaves room for the form above the keyboard. */
  compact: boolean;
  onStart: (mode: CountdownMode) => void;
  onCancel: () => void;
}

export function HoldButton({
  countdown,
  disabled,
  compact,
  onStart,
  onCancel,
}: HoldButtonProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const ringSize = compact
    ? COMPACT_RING_SIZE
    : Math.min(MAX_RING_SIZE, height * RING_TO_WINDOW_HEIGHT_RATIO);
  const runsUntouched = countdown?.mode === "countdown";
  const label = t("passes.hold.label", { seconds: HOLD_SECONDS });
  const status = t(`passes.hold.${countdown?.mode ?? "idle"}`);
  const actionLabel = t(
    `passes.hold.${runsUntouched ? "cancelCountdown" : "startCountdown"}`,
  );
  const color = disabled ? "onSurfaceVariant" : "wake";

  useAnnouncement(
    runsUntouched
      ? t("passes.hold.countdownStarted", { seconds: HOLD_SECONDS })
      : undefined,
  );

  function toggleCountdown() {
    if (runsUntouched) {
      onCancel();
      AccessibilityInfo.announceForAccessibility(
        t("passes.hold.countdownCancelled"),
      );
    } else if (!disabled) {
      onStart("countdown");
    }
  }

  return (
    <Pressable
      role="button"
      aria-label={runsUntouched ? actionLabel : label}
      accessibilityHint={runsUntouched ? undefined : t("passes.hold.hint")}
      // VoiceOver's double tap arrives as a tap; Switch Control lists the action.
      onAccessibilityTap={toggleCountdown}
      accessibilityActions={[{ name: "toggleCountdown", label: actionLabel }]}
      onAccessibilityAction={toggleCountdown}
      cancelable={false}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      disabled={disabled}
      onPressIn={() => (runsUntouched ? onCancel() : onStart("hold"))}
      onPressOut={onCancel}
      style={[
        styles.button,
        compact ? styles.compact : styles.regular,
        disabled && styles.disabled,
      ]}
    >
      <HoldRing countdown={countdown} size={ringSize} disabled={disabled}>
        {countdown ? (
          <Figure
            tabular
            color={color}
            size={compact ? "stat" : "main"}
            parts={[{ value: String(countdown.remainingSeconds) }]}
          />
        ) : (
          <Icon
            name="gesture-tap-hold"
            size={compact ? 28 : 48}
            color={color}
          />
        )}
        {!compact && (
          <AppText weight="medium" color={color} maxFontSizeMultiplier={1}>
            {status}
          </AppText>
        )}
      </HoldRing>
      <AppText
        centered={!compact}
        color="onSurfaceVariant"
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
      >
        {compact && countdown ? status : label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", gap: spacing.base },
  regular: { alignSelf: "center", marginBottom: spacing.lg },
  compact: { flexDirection: "row" },
  disabled: { opacity: DISABLED_OPACITY },
});
