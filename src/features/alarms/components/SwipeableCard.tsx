import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { AppText } from "../../../ui/AppText";
import { Icon, type IconName } from "../../../ui/Icon";
import { Row } from "../../../ui/layout";
import { type Tone, toneColors } from "../../../ui/theme/colors";
import { radius, spacing } from "../../../ui/theme/spacing";
import { useAppTheme } from "../../../ui/theme/theme";
import { MAX_TITLE_SCALE } from "../../../ui/theme/typography";
import { Touchable } from "../../../ui/Touchable";

export interface SwipeAction {
  name: string;
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

interface SwipeableCardProps {
  /** Hidden from VoiceOver. The card offers them as accessibility actions. */
  actions: SwipeAction[];
  /** True from the start of a swipe until the card has closed again. */
  onSwipedChange: (isSwiped: boolean) => void;
  children: ReactNode;
}

/** A swipe to the left reveals `actions`. */
export function SwipeableCard({
  actions,
  onSwipedChange,
  children,
}: SwipeableCardProps) {
  const { colors } = useAppTheme();

  function renderActions(swipeable: SwipeableMethods) {
    return (
      <Row aria-hidden align="stretch" style={styles.actions}>
        {actions.map(({ name, label, icon, tone, onPress }) => {
          const { foreground, background } = toneColors[tone];
          return (
            <Touchable
              key={name}
              aria-label={label}
              onPress={() => {
                swipeable.close();
                onPress();
              }}
              style={[styles.action, { backgroundColor: colors[background] }]}
            >
              <Icon name={icon} size={24} color={foreground} />
              <AppText
                centered
                variant="label"
                color={foreground}
                maxFontSizeMultiplier={MAX_TITLE_SCALE}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwipedChange(true)}
      onSwipeableClose={() => onSwipedChange(false)}
      containerStyle={styles.container}
      renderRightActions={(_progress, _translation, swipeable) =>
        renderActions(swipeable)
      }
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radius.card },
  actions: { paddingLeft: spacing.sm },
  action: {
    width: 88,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderRadius: radius.card,
  },
});
