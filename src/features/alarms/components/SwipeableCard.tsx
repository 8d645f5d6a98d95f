import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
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
  children: ReactNode;
}

/** A swipe to the left reveals `actions`. */
export function SwipeableCard({ actions, children }: SwipeableCardProps) {
  const { colors } = useAppTheme();
  const [isSwiped, setIsSwiped] = useState(false);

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
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={styles.container}
      renderRightActions={(_progress, _translation, swipeable) =>
        renderActions(swipeable)
      }
    >
      <View style={isSwiped && styles.swiped}>{children}</View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radius.card },
  // The release that ends a swipe must not press the card.
  swiped: { pointerEvents: "none" },
  actions: { paddingLeft: spacing.sm },
  action: {
    width: 88,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderRadius: radius.card,
  },
});
