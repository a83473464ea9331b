import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import AffirmationEditorScreen from "@/app/screens/AffirmationEditorScreen";
import OnboardingScreen from "@/app/screens/OnboardingScreen";
import AppFrame from "@/components/layout/AppFrame";
import { useAppStore } from "@/contexts/StoreContext";
import { useTheme } from "@/contexts/ThemeContext";

import type { RootStackParamList } from "./routes";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator<RootStackParamList>();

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
        </Stack.Navigator>
      </AppFrame>
    </NavigationContainer>
  );
}
