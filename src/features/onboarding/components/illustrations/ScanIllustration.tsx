import { Circle, Path } from "react-native-svg";

import { useAppTheme } from "../../../../ui/theme/theme";
import { Canvas } from "./Canvas";
import { PhoneShape, WavesShape } from "./shapes";

/** A phone whose top edge points at the dock. */
export function ScanIllustration({ isSupported }: { isSupported: boolean }) {
  const { colors } = useAppTheme();
  return (
    <Canvas
      dock={{
        x: 262,
        y: 76,
        size: 150,
        tone: isSupported ? "wake" : "neutral",
        pulsing: isSupported,
      }}
    >
      <PhoneShape transform="translate(154 134) rotate(62) scale(0.66) translate(-60 0)">
        <Circle
          cx={60}
          cy={114}
          r={34}
          fill={isSupported ? colors.successContainer : colors.surfaceVariant}
        />
        <Path
          transform="translate(60 114) rotate(-62)"
          d={isSupported ? "M-14 1l10 10l19-21" : "M-11-11l22 22M11-11l-22 22"}
          stroke={isSupported ? colors.success : colors.onSurfaceVariant}
          strokeWidth={7}
        />
      </PhoneShape>
      {isSupported && (
        <WavesShape
          transform="translate(177 122) rotate(-28) scale(0.9)"
          color={colors.wakeGraphic}
        />
      )}
    </Canvas>
  );
}
