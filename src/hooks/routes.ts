import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { PassTarget } from "../models/PassUse";

export type TabParamList = {
  Home: undefined;
  Alarms: undefined;
  Blocks: undefined;
  Stats: undefined;
};

export type RootParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Without `alarmId` it creates an alarm. */
  AlarmEditor: { alarmId?: string } | undefined;
  /** Without `groupId` it creates a group. */
  GroupEditor: { groupId?: string } | undefined;
  FocusTimer: undefined;
  Ringing: undefined;
  PassConfirm: { target: PassTarget };
  History: undefined;
  Settings: undefined;
  Docks: { startsPairing?: boolean } | undefined;
  DockDetails: { dockId: string };
  SoundLibrary: undefined;
  Permissions: undefined;
  Help: { topic?: "lostDock" } | undefined;
  About: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

export type ScreenProps<RouteName extends keyof RootParamList> =
  NativeStackScreenProps<RootParamList, RouteName>;

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    /** Types `useNavigation` throughout the app. */
    interface RootParamList extends AppParamList {}
  }
}
