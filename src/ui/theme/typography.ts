/** Each weight is its own family. Adding fontWeight would synthesize a bold. */
export const fontFamilies = {
  regular: "Outfit-Regular",
  medium: "Outfit-Medium",
  semiBold: "Outfit-SemiBold",
};

export type FontWeightName = keyof typeof fontFamilies;

function createTextStyle(
  weight: FontWeightName,
  fontSize: number,
  lineHeight: number,
) {
  return { fontFamily: fontFamilies[weight], fontSize, lineHeight };
}

export const textStyles = {
  display: createTextStyle("semiBold", 34, 40),
  screenTitle: createTextStyle("semiBold", 30, 36),
  headline: createTextStyle("semiBold", 24, 30),
  cardTitle: createTextStyle("semiBold", 19, 24),
  bodyLarge: createTextStyle("regular", 18, 24),
  button: createTextStyle("semiBold", 17, 22),
  bodyStrong: createTextStyle("semiBold", 16, 21),
  body: createTextStyle("regular", 16, 21),
  label: createTextStyle("medium", 14, 18),
  secondary: createTextStyle("regular", 14, 18),
  caption: createTextStyle("medium", 13, 17),
};

export type TextVariant = keyof typeof textStyles;

/** Dynamic Type limits, as multiples of the font size. */
export const MAX_TEXT_SCALE = 2;
export const MAX_TITLE_SCALE = 1.4;

/** Each `maxScale` keeps "12:30 PM" on one line of a 375-point screen. */
export const figureSizes = {
  ringing: { fontSize: 112, maxScale: 1 },
  countdown: { fontSize: 76, maxScale: 1 },
  main: { fontSize: 68, maxScale: 1.2 },
  list: { fontSize: 46, maxScale: 1.3 },
  stat: { fontSize: 32, maxScale: 1.3 },
};

export const FIGURE_UNIT_RATIO = 0.38;
