import type { ReactNode } from "react";
import { StyleSheet, type TextProps } from "react-native";
import { Text } from "react-native-paper";

import type { ColorName } from "./theme/colors";
import { useAppTheme } from "./theme/theme";
import {
  fontFamilies,
  type FontWeightName,
  MAX_TEXT_SCALE,
  MAX_TITLE_SCALE,
  textStyles,
  type TextVariant,
} from "./theme/typography";

const TITLE_VARIANTS: TextVariant[] = ["display", "screenTitle", "headline"];

interface AppTextProps extends TextProps {
  children: ReactNode;
  variant?: TextVariant;
  /** Defaults to the secondary text color for "secondary" and "caption". */
  color?: ColorName;
  weight?: FontWeightName;
  centered?: boolean;
  /** Gives all digits one width, for numbers that change while visible. */
  tabular?: boolean;
}

export function AppText({
  variant = "body",
  color,
  weight,
  centered,
  tabular,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useAppTheme();
  const isSecondary = variant === "secondary" || variant === "caption";
  const isTitle = TITLE_VARIANTS.includes(variant);
  return (
    <Text
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_SCALE : MAX_TEXT_SCALE}
      {...textProps}
      style={[
        styles.text,
        textStyles[variant],
        {
          color:
            colors[color ?? (isSecondary ? "onSurfaceVariant" : "onSurface")],
        },
        weight && { fontFamily: fontFamilies[weight] },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Text in a row wraps instead of overflowing.
  text: { flexShrink: 1 },
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
