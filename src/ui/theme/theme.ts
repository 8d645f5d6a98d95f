import {
  DarkTheme,
  DefaultTheme,
  type Theme as NavigationTheme,
} from "@react-navigation/native";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from "react-native-paper";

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

function createTheme(baseTheme: MD3Theme, colors: Record<ColorName, string>) {
  return {
    ...baseTheme,
    fonts,
    colors: {
      ...baseTheme.colors,
      ...colors,
      onBackground: colors.onSurface,
      onPrimaryContainer: colors.primary,
      onErrorContainer: colors.error,
      secondary: colors.primary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      outline: colors.onSurfaceVariant,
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
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors);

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
