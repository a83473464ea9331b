import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import CollectionTab from "@/app/tabs/CollectionTab";
import JournalTab from "@/app/tabs/JournalTab";
import PracticeTab from "@/app/tabs/PracticeTab";
import TodayTab from "@/app/tabs/TodayTab";
import WidgetsTab from "@/app/tabs/WidgetsTab";

import type { TabParamList } from "./routes";
import TabBar from "./TabBar";
import WidgetLinkHandler from "./WidgetLinkHandler";

const Tab = createBottomTabNavigator<TabParamList>();

export default function TabNavigator(): ReactElement {
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Today" component={TodayTab} />
        <Tab.Screen name="Collection" component={CollectionTab} />
        <Tab.Screen name="Practice" component={PracticeTab} />
        <Tab.Screen name="Journal" component={JournalTab} />
        <Tab.Screen name="Widgets" component={WidgetsTab} />
      </Tab.Navigator>
      <WidgetLinkHandler />
    </>
  );
}
