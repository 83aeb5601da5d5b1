import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { AcademicsScreen } from "../screens/academics/AcademicsScreen";
import { CampusScreen } from "../screens/campus/CampusScreen";
import { ChatsScreen } from "../screens/chats/ChatsScreen";
import { MoneyScreen } from "../screens/money/MoneyScreen";
import { TodayScreen } from "../screens/today/TodayScreen";
import type { TabParams } from "./routeParams";
import { renderScreenLayout } from "./stack";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Academics" component={AcademicsScreen} />
      <Tab.Screen name="Money" component={MoneyScreen} />
      <Tab.Screen name="Campus" component={CampusScreen} />
      <Tab.Screen name="Chats" component={ChatsScreen} />
    </Tab.Navigator>
  );
}
