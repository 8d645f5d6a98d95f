import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect } from "react";
import { Keyboard, StatusBar } from "react-native";
import { ThemeProvider } from "react-native-paper";

import { PassConfirmScreen } from "../features/passes/screens/PassConfirmScreen";
import { RingingScreen } from "../features/ringing/screens/RingingScreen";
import type { RootParamList } from "../hooks/routes";
import { darkTheme } from "../ui/theme/theme";
import { NavigationLayer } from "./NavigationLayer";

const Stack = createNativeStackNavigator<RootParamList>();

/** Its stack has no other route, so no gesture or link can leave it. */
export function RingingLayer() {
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <ThemeProvider theme={darkTheme}>
      <StatusBar barStyle="light-content" />
      <NavigationLayer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Ringing" component={RingingScreen} />
          <Stack.Screen name="PassConfirm" component={PassConfirmScreen} />
        </Stack.Navigator>
      </NavigationLayer>
    </ThemeProvider>
  );
}
