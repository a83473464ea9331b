import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import CollectionTab from "@/app/tabs/CollectionTab";
import TodayTab from "@/app/tabs/TodayTab";

import type { TabParamList } from "./routes";
import TabBar from "./TabBar";

const Tab = createBottomTabNavigator<TabParamList>();

export default function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" component={TodayTab} />
      <Tab.Screen name="Collection" component={CollectionTab} />
    </Tab.Navigator>
  );
}
