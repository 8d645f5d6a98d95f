import {
  DarkTheme,
  DefaultTheme,
  type Theme as NavigationTheme,
} from "@react-navigation/native";
import { configureFonts, type MD3Theme, useTheme } from "react-native-paper";

import { type ColorName, darkColors, lightColors } from "./colors";
import { fontFamilies } from "./typography";

const regularFonts = configureFonts({
  config: {
    fontFamily: fontFamilies.regular,
    fontWeight: undefined,
    letterSpacing: 0,
  },
});

const fonts = {
  ...regularFonts,
  // Paper's tab bar labels use this variant.
  labelMedium: { ...regularFonts.labelMedium, fontFamily: fontFamilies.medium },
};

/** Defines every role, because importing Paper's base themes bundles all of Paper. */
function createTheme(dark: boolean, colors: Record<ColorName, string>) {
  return {
    dark,
    version: 3,
    isV3: true,
    roundness: 4,
    animation: { scale: 1 },
    fonts,
    colors: {
      ...colors,
      onBackground: colors.onSurface,
      onPrimaryContainer: colors.primary,
      onError: colors.surface,
      onErrorContainer: colors.error,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      tertiary: colors.wake,
      onTertiary: colors.surface,
      tertiaryContainer: colors.wakeContainer,
      onTertiaryContainer: colors.wake,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.onSurfaceVariant,
      inverseSurface: colors.onSurface,
      inverseOnSurface: colors.surface,
      inversePrimary: colors.primaryContainer,
      outline: colors.onSurfaceVariant,
      shadow: darkColors.background,
      scrim: darkColors.background,
      // Surfaces are flat: elevation does not tint them.
      elevation: {
        level0: "transparent",
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  } satisfies MD3Theme;
}

export const lightTheme = createTheme(false, lightColors);
export const darkTheme = createTheme(true, darkColors);

type AppTheme = typeof lightTheme;

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function createNavigationTheme({
  dark,
  colors,
}: AppTheme): NavigationTheme {
  return {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}
