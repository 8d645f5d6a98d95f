import { useAppTheme } from "../../../../ui/theme/theme";
import { Canvas } from "./Canvas";
import { SparkleShape } from "./shapes";

interface PairingIllustrationProps {
  isPaired: boolean;
  isScanning: boolean;
}

export function PairingIllustration({
  isPaired,
  isScanning,
}: PairingIllustrationProps) {
  const { colors } = useAppTheme();
  return (
    <Canvas
      dock={{
        x: 170,
        y: 120,
        size: 234,
        tone: isPaired ? "wake" : "neutral",
        glyph: isPaired ? "check" : "waves",
        pulsing: isScanning,
      }}
    >
      <SparkleShape
        transform="translate(40 52) scale(1.3)"
        color={colors.primary}
      />
      <SparkleShape
        transform="translate(30 172) scale(0.7)"
        color={colors.wakeGraphic}
      />
      <SparkleShape
        transform="translate(298 40) scale(0.8)"
        color={colors.wakeGraphic}
      />
      <SparkleShape
        transform="translate(306 190) scale(1.1)"
        color={colors.primary}
      />
    </Canvas>
  );
}
