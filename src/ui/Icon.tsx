import { StyleSheet, Text } from "react-native";

import { ICON_CODE_POINTS } from "./iconCodePoints";
import type { ColorName } from "./theme/colors";
import { useAppTheme } from "./theme/theme";

export type IconName = keyof typeof ICON_CODE_POINTS;

/** The waves that stand for a dock throughout the app. */
export const DOCK_ICON: IconName = "contactless-payment";

interface GlyphProps {
  name: IconName;
  size: number;
  color?: string;
}

function Glyph({ name, size, color }: GlyphProps) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.glyph, { fontSize: size, color }]}
    >
      {String.fromCodePoint(ICON_CODE_POINTS[name])}
    </Text>
  );
}

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({
  name,
  size = 22,
  color = "onSurfaceVariant",
}: IconProps) {
  const { colors } = useAppTheme();
  return <Glyph name={name} size={size} color={colors[color]} />;
}

/** Makes Paper's own components draw their icons with the same font. */
export const paperSettings = {
  icon: ({
    name,
    size,
    color,
  }: {
    name: string;
    size: number;
    color?: string;
  }) => <Glyph name={name as IconName} size={size} color={color} />,
};

const styles = StyleSheet.create({
  glyph: { fontFamily: "MaterialDesignIcons" },
});
