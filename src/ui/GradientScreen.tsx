import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "react-native";
import { ThemeProvider } from "react-native-paper";

import { GradientFill } from "./GradientFill";
import { Screen, type ScreenContentProps } from "./Screen";
import { ringingGradientStops } from "./theme/colors";
import { darkTheme } from "./theme/theme";

/**
 * A screen on the ringing gradient, dark in both appearances. Only the
 * "onSurface" and "light" text colors have enough contrast on all of it.
 */
export function GradientScreen(screenProps: ScreenContentProps) {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider theme={darkTheme}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Screen
        background={
          <GradientFill direction="vertical" stops={ringingGradientStops} />
        }
        {...screenProps}
      />
    </ThemeProvider>
  );
}
