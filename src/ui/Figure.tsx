import { Fragment } from "react";
import { Text } from "react-native";

import type { FigurePart } from "../core/i18n/figureParts";
import { AppText } from "./AppText";
import type { ColorName } from "./theme/colors";
import { FIGURE_UNIT_RATIO, figureSizes, textStyles } from "./theme/typography";

interface FigureProps {
  parts: FigurePart[];
  size?: keyof typeof figureSizes;
  /** Follows the last unit at the units' size, such as "left". */
  suffix?: string;
  color?: ColorName;
  centered?: boolean;
  tabular?: boolean;
  accessibilityLabel?: string;
}

/** A large number with small units. It is one text node, such as "6:30 AM". */
export function Figure({
  parts,
  size = "main",
  suffix,
  ...textProps
}: FigureProps) {
  const { fontSize, maxScale } = figureSizes[size];
  const figureStyle = {
    fontSize,
    lineHeight: Math.round(fontSize * 1.12),
    letterSpacing: fontSize * -0.02,
  };
  const unitSize = Math.max(
    fontSize * FIGURE_UNIT_RATIO,
    textStyles.secondary.fontSize,
  );
  const unitStyle = {
    fontSize: unitSize,
    lineHeight: unitSize,
    letterSpacing: 0,
  };
  return (
    <AppText
      weight="medium"
      maxFontSizeMultiplier={maxScale}
      style={figureStyle}
      {...textProps}
    >
      {parts.map(({ value, unit }, index) => (
        <Fragment key={index}>
          {index > 0 ? ` ${value}` : value}
          {unit ? <Text style={unitStyle}>{` ${unit}`}</Text> : null}
        </Fragment>
      ))}
      {suffix ? <Text style={unitStyle}>{` ${suffix}`}</Text> : null}
    </AppText>
  );
}
