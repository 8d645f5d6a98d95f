import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { BottomNavigation } from "react-native-paper";

import { AlarmsScreen } from "../features/alarms/screens/AlarmsScreen";
import { BlocksScreen } from "../features/blocks/screens/BlocksScreen";
import { HomeScreen } from "../features/home/screens/HomeScreen";
import { StatsScreen } from "../features/stats/screens/StatsScreen";
import type { TabParamList } from "../hooks/routes";
import type { IconName } from "../ui/Icon";
import { useAppTheme } from "../ui/theme/theme";

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: "home-variant",
  Alarms: "alarm",
  Blocks: "shield-lock",
  Stats: "chart-bar",
};

/** Paper pads the labels, which already keeps them clear of the home indicator. */
const BOTTOM_INSET_OVERLAP = 26;

function TabBar({ navigation, state, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const routes = state.routes.map(({ key, name }) => {
    const tabName = name as keyof TabParamList;
    const title = t(`tabs.${tabName}`);
    return {
      key,
      name,
      title,
      accessibilityLabel: title,
      focusedIcon: TAB_ICONS[tabName],
    };
  });
  return (
    <BottomNavigation.Bar
      navigationState={{ index: state.index, routes }}
      safeAreaInsets={{
        bottom: Math.max(0, insets.bottom - BOTTOM_INSET_OVERLAP),
      }}
      labelMaxFontSizeMultiplier={1.2}
      keyboardHidesNavigationBar={false}
      style={{ backgroundColor: colors.surface }}
      onTabPress={({ route }) => navigation.navigate(route.name)}
    />
  );
}

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Alarms" component={AlarmsScreen} />
      <Tabs.Screen name="Blocks" component={BlocksScreen} />
      <Tabs.Screen name="Stats" component={StatsScreen} />
    </Tabs.Navigator>
  );
}
