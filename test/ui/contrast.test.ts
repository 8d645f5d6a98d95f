import {
  darkColors,
  lightColors,
  ringingGradientStops,
  toneColors,
} from "../../src/ui/theme/colors";

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_COLORS = [
  "onSurface",
  "onSurfaceVariant",
  "primary",
  "wake",
  "success",
  "error",
];
// The containers include the darkest point of each card gradient.
const BACKGROUND_COLORS = [
  "background",
  "surface",
  "surfaceVariant",
  "primaryContainer",
  "wakeContainer",
  "successContainer",
  "errorContainer",
];

const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((foreground) =>
    BACKGROUND_COLORS.map((background) => ({ foreground, background })),
  ),
  toneColors.filled,
  { foreground: "onLight", background: "light" },
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("the %s theme", (_name, colors) => {
  test.each(COLOR_PAIRS)(
    "$foreground text is legible on $background",
    ({ foreground, background }) => {
      expect(
        getContrastRatio(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});

test.each(ringingGradientStops)(
  "text is legible on the ringing gradient at $color",
  ({ color }) => {
    expect(
      getContrastRatio(darkColors.onSurface, color),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);
