import { Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Rect } from "react-native-svg";

import { AppText } from "../../../ui/AppText";
import { Row } from "../../../ui/layout";
import { radius, spacing } from "../../../ui/theme/spacing";
import { useAppTheme } from "../../../ui/theme/theme";
import { useAnimatedProgress } from "../../../ui/useAnimatedProgress";

const PLOT_HEIGHT = 132;
const VALUE_LABEL_HEIGHT = 26;
const MIN_BAR_HEIGHT = 4;
/** The width of a bar, as a fraction of its column. */
const BAR_WIDTH_RATIO = 0.68;

export interface Bar {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  /** Drawn above the bar. */
  valueLabel?: string;
}

interface BarChartProps {
  bars: Bar[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function getBarHeight({ fraction }: Bar): number {
  return Math.max(MIN_BAR_HEIGHT, fraction * PLOT_HEIGHT);
}

export function ChartLabel({
  text,
  isSelected,
}: {
  text: string;
  isSelected?: boolean;
}) {
  return (
    <AppText
      centered
      variant="secondary"
      color={isSelected ? "onSurface" : undefined}
      weight={isSelected ? "semiBold" : undefined}
      maxFontSizeMultiplier={1.2}
    >
      {text}
    </AppText>
  );
}

/** Each bar is selected by a tap anywhere in its column. */
export function BarChart({ bars, selectedIndex, onSelect }: BarChartProps) {
  const { colors } = useAppTheme();
  const growth = useAnimatedProgress(1);
  const growthStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: growth.get() }],
  }));
  const columnPercent = 100 / bars.length;
  const cornerRadius = bars.length > 10 ? MIN_BAR_HEIGHT - 1 : radius.sm;

  return (
    <View style={styles.chart}>
      <Animated.View aria-hidden style={[styles.plot, growthStyle]}>
        <Svg width="100%" height={PLOT_HEIGHT}>
          {bars.map((bar, index) => {
            const height = getBarHeight(bar);
            const unselectedColor =
              bar.fraction > 0 ? colors.primaryMuted : colors.outlineVariant;
            return (
              <Rect
                key={index}
                x={`${(index + (1 - BAR_WIDTH_RATIO) / 2) * columnPercent}%`}
                y={PLOT_HEIGHT - height}
                width={`${BAR_WIDTH_RATIO * columnPercent}%`}
                height={height}
                rx={Math.min(cornerRadius, height / 2)}
                fill={
                  index === selectedIndex ? colors.primary : unselectedColor
                }
              />
            );
          })}
        </Svg>
      </Animated.View>
      <Row fill gap="none" align="stretch">
        {bars.map((bar, index) => (
          <Pressable
            key={index}
            role="button"
            aria-label={bar.accessibilityLabel}
            aria-selected={index === selectedIndex}
            onPress={() => onSelect(index)}
            style={({ pressed }) => [
              styles.column,
              { paddingBottom: getBarHeight(bar) + spacing.xs },
              pressed && { backgroundColor: colors.pressedOverlay },
            ]}
          >
            {bar.valueLabel ? (
              <ChartLabel
                text={bar.valueLabel}
                isSelected={index === selectedIndex}
              />
            ) : null}
          </Pressable>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: PLOT_HEIGHT + VALUE_LABEL_HEIGHT },
  plot: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    transformOrigin: "bottom",
  },
  column: { flex: 1, justifyContent: "flex-end", borderRadius: radius.sm },
});
