/** The 4-point spacing scale. */
export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  base: 16,
  lg: 24,
  xl: 32,
} as const;

export type SpacingName = keyof typeof spacing;

export const radius = { sm: 8, md: 16, card: 24, pill: 999 } as const;

export const CARD_PADDING = 20;
export const MIN_TOUCH_SIZE = 44;
export const DISABLED_OPACITY = 0.45;
