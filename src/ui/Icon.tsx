import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons/static";

import type { ColorName } from "./theme/colors";
import { useAppTheme } from "./theme/theme";

export type IconName = MaterialDesignIconsIconName;

/** The waves that stand for a dock throughout the app. */
export const DOCK_ICON: IconName = "contactless-payment";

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
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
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
  }) => (
    <MaterialDesignIcons
      aria-hidden
      name={name as IconName}
      size={size}
      color={color}
    />
  ),
};
