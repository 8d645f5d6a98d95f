import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useAtomValue } from "jotai";
import { useReducedMotion } from "react-native-reanimated";

import { needsOnboardingAtom } from "../atoms/stateAtoms";
import { AlarmEditorScreen } from "../features/alarms/screens/AlarmEditorScreen";
import { GroupEditorScreen } from "../features/blocks/screens/GroupEditorScreen";
import { DockDetailsScreen } from "../features/docks/screens/DockDetailsScreen";
import { DocksScreen } from "../features/docks/screens/DocksScreen";
import { OnboardingScreen } from "../features/onboarding/screens/OnboardingScreen";
import { PassConfirmScreen } from "../features/passes/screens/PassConfirmScreen";
import { AboutScreen } from "../features/settings/screens/AboutScreen";
import { HelpScreen } from "../features/settings/screens/HelpScreen";
import { LicensesScreen } from "../features/settings/screens/LicensesScreen";
import { PermissionsScreen } from "../features/settings/screens/PermissionsScreen";
import { PrivacyScreen } from "../features/settings/screens/PrivacyScreen";
import { SettingsScreen } from "../features/settings/screens/SettingsScreen";
import { SoundLibraryScreen } from "../features/sounds/screens/SoundLibraryScreen";
import { HistoryScreen } from "../features/stats/screens/HistoryScreen";
import { FocusTimerScreen } from "../features/timer/screens/FocusTimerScreen";
import type { RootParamList } from "../hooks/routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootParamList>();

export function MainStack() {
  const needsOnboarding = useAtomValue(needsOnboardingAtom);
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {needsOnboarding ? (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      ) : (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {/* Not native modals, which would cover Ringing and every dialog. */}
          <Stack.Group
            screenOptions={{
              animation: isMotionReduced ? "fade" : "slide_from_bottom",
              gestureEnabled: false,
            }}
          >
            <Stack.Screen name="AlarmEditor" component={AlarmEditorScreen} />
            <Stack.Screen name="GroupEditor" component={GroupEditorScreen} />
            <Stack.Screen name="FocusTimer" component={FocusTimerScreen} />
          </Stack.Group>
          <Stack.Screen name="PassConfirm" component={PassConfirmScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Docks" component={DocksScreen} />
          <Stack.Screen name="DockDetails" component={DockDetailsScreen} />
          <Stack.Screen name="SoundLibrary" component={SoundLibraryScreen} />
          <Stack.Screen name="Permissions" component={PermissionsScreen} />
          <Stack.Screen name="Help" component={HelpScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
