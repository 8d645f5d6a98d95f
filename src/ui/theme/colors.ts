/** Amber means waking and indigo means blocking. Role names follow Material 3. */
export const darkColors = {
  background: "#0F0E1A",
  surface: "#1B1A2B",
  surfaceVariant: "#28263D",
  onSurface: "#F2F0FA",
  onSurfaceVariant: "#A9A5C2",
  outlineVariant: "#34324B",
  primary: "#B4ACFF",
  onPrimary: "#1B1460",
  primaryContainer: "#2D2866",
  /** For graphics only, such as a chart's unselected bars. */
  primaryMuted: "#6F699F",
  wake: "#FFB866",
  /** For graphics only: in the light theme it is too pale for text. */
  wakeGraphic: "#FFB866",
  wakeContainer: "#3A2A1A",
  success: "#7FDCB0",
  successContainer: "#16352B",
  error: "#FFB0A8",
  errorContainer: "#42202A",
  switchTrack: "#7A6FF0",
  /** The same in both themes: switch thumbs and controls on the gradient. */
  light: "#FFFFFF",
  onLight: "#2A1745",
  pressedOverlay: "rgba(140, 130, 220, 0.2)",
  backdrop: "rgba(4, 3, 12, 0.72)",
};

export type ColorName = keyof typeof darkColors;

export const lightColors: Record<ColorName, string> = {
  ...darkColors,
  background: "#F6F4FB",
  surface: "#FFFFFF",
  surfaceVariant: "#ECE9F6",
  onSurface: "#1A1830",
  onSurfaceVariant: "#5F5B78",
  outlineVariant: "#DDD9EA",
  primary: "#5145CD",
  onPrimary: "#FFFFFF",
  primaryContainer: "#E4E0FF",
  primaryMuted: "#9F99E4",
  wake: "#9A4F00",
  wakeGraphic: "#D9730D",
  wakeContainer: "#FFE9CF",
  success: "#14704A",
  successContainer: "#DAF3E6",
  error: "#B3261E",
  errorContainer: "#FCE4E1",
  backdrop: "rgba(26, 24, 48, 0.45)",
};

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

/** The text and container colors of badges, banners and icon circles. */
export const toneColors = {
  primary: { foreground: "primary", background: "primaryContainer" },
  wake: { foreground: "wake", background: "wakeContainer" },
  success: { foreground: "success", background: "successContainer" },
  error: { foreground: "error", background: "errorContainer" },
  neutral: { foreground: "onSurfaceVariant", background: "surfaceVariant" },
  filled: { foreground: "onPrimary", background: "primary" },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof toneColors;

export const ringingGradientStops = [
  { offset: 0, color: "#14123A" },
  { offset: 0.45, color: "#3B2260" },
  { offset: 0.8, color: "#7E3558" },
  { offset: 1, color: "#A3482F" },
];

/** The dock is an object, so its colors are the same in both themes. */
export const dockColors = {
  primary: {
    highlight: "#C9C3FF",
    base: "#7A6FF0",
    edge: "#5850AD",
    glyph: "#1B1460",
  },
  wake: {
    highlight: "#FFD9A6",
    base: "#FF9A4D",
    edge: "#B86F37",
    glyph: "#3A2205",
  },
  neutral: {
    highlight: "#DCD9EA",
    base: "#A9A5C2",
    edge: "#7A778C",
    glyph: "#3B3852",
  },
};
