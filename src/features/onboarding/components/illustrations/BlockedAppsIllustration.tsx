import { Rect } from "react-native-svg";

import { useAppTheme } from "../../../../ui/theme/theme";
import { Canvas } from "./Canvas";
import { PhoneShape } from "./shapes";

/** The home screen's icons, row by row. "outlineVariant" marks a blocked app. */
const ICON_COLOR_ROWS = [
  ["wakeGraphic", "outlineVariant", "switchTrack"],
  ["outlineVariant", "success", "outlineVariant"],
  ["primary", "outlineVariant", "outlineVariant"],
  ["outlineVariant", "wakeGraphic", "outlineVariant"],
  ["switchTrack", "outlineVariant", "outlineVariant"],
] as const;

export function BlockedAppsIllustration() {
  const { colors } = useAppTheme();
  return (
    <Canvas dock={{ x: 218, y: 146, size: 176, glyph: "lock" }}>
      <PhoneShape transform="translate(52 16) rotate(-5) scale(0.96)">
        {ICON_COLOR_ROWS.flatMap((colorNames, rowIndex) =>
          colorNames.map((colorName, columnIndex) => (
            <Rect
              key={`${rowIndex}-${columnIndex}`}
              x={14 + columnIndex * 33}
              y={36 + rowIndex * 34}
              width={26}
              height={26}
              rx={8}
              fill={colors[colorName]}
            />
          )),
        )}
      </PhoneShape>
    </Canvas>
  );
}
