import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { type Tone, toneColors } from "./theme/colors";
import { radius } from "./theme/spacing";
import { useAppTheme } from "./theme/theme";

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  tone = "primary",
  size = 44,
}: IconCircleProps) {
  const { colors } = useAppTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
