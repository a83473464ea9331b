import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import AffirmationEditorScreen from "@/app/screens/AffirmationEditorScreen";
import BackupScreen from "@/app/screens/BackupScreen";
import CategoriesScreen from "@/app/screens/CategoriesScreen";
import CloudScreen from "@/app/screens/CloudScreen";
import ImportScreen from "@/app/screens/ImportScreen";
import JournalEntryScreen from "@/app/screens/JournalEntryScreen";
import LegalScreen from "@/app/screens/LegalScreen";
import OnboardingScreen from "@/app/screens/OnboardingScreen";
import PaywallScreen from "@/app/screens/PaywallScreen";
import ProgramScreen from "@/app/screens/ProgramScreen";
import ProgramSessionScreen from "@/app/screens/ProgramSessionScreen";
import RestoreScreen from "@/app/screens/RestoreScreen";
import SettingsScreen from "@/app/screens/SettingsScreen";
import StarterPackScreen from "@/app/screens/StarterPackScreen";
import StarterPacksScreen from "@/app/screens/StarterPacksScreen";
import VisionBoardScreen from "@/app/screens/VisionBoardScreen";
import WidgetBuilderScreen from "@/app/screens/WidgetBuilderScreen";
import WidgetGuideScreen from "@/app/screens/WidgetGuideScreen";
import AppFrame from "@/components/layout/AppFrame";
import { useAppStore } from "@/contexts/StoreContext";
import { useTheme } from "@/contexts/ThemeContext";

import type { RootStackParamList } from "./routes";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator<RootStackParamList>();

/** On these screens a drag moves content, so only a swipe from the edge goes back. */
const CANVAS_OPTIONS = { fullScreenGestureEnabled: false };

/** No screen uses a native modal presentation, which would cover the portal's sheets and dialogs. */
export default function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const hasCompletedOnboarding = useAppStore((state) => state.preferences.hasCompletedOnboarding);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <AppFrame>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {hasCompletedOnboarding ? (
            <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: "fade" }} />
          ) : (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
          <Stack.Screen name="AffirmationEditor" component={AffirmationEditorScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Categories" component={CategoriesScreen} />
          <Stack.Screen name="Cloud" component={CloudScreen} options={CANVAS_OPTIONS} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="JournalEntry" component={JournalEntryScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ animation: "slide_from_bottom" }}
          />
          <Stack.Screen name="Program" component={ProgramScreen} />
          <Stack.Screen name="ProgramSession" component={ProgramSessionScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="StarterPack" component={StarterPackScreen} />
          <Stack.Screen name="StarterPacks" component={StarterPacksScreen} />
          <Stack.Screen name="VisionBoard" component={VisionBoardScreen} options={CANVAS_OPTIONS} />
          <Stack.Screen
            name="WidgetBuilder"
            component={WidgetBuilderScreen}
            options={CANVAS_OPTIONS}
          />
          <Stack.Screen name="WidgetGuide" component={WidgetGuideScreen} />
        </Stack.Navigator>
      </AppFrame>
    </NavigationContainer>
  );
}
