import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { SIZES } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";

import type { TabParamList } from "./routes";

const TAB_ICONS = {
  Today: "sunny",
  Collection: "albums",
  Practice: "leaf",
  Journal: "book",
  Widgets: "grid",
} as const;

/** VoiceOver announces tabs only inside a "tabbar", a role that Android rejects. */
const BAR_ROLE = Platform.OS === "ios" ? "tabbar" : "tablist";

/** Five labels have to fit side by side on a 360-point screen. */
const MAX_LABEL_FONT_SCALE = 1.1;

export default function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const barStyle = {
    paddingBottom: insets.bottom,
    backgroundColor: colors.background,
    borderTopColor: colors.borderColor,
  };
  return (
    <View accessibilityRole={BAR_ROLE} style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icon = TAB_ICONS[route.name as keyof TabParamList];
        const color = isSelected ? "primaryColor" : "secondaryText";
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={route.name}
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
            <AppText
              variant={isSelected ? "captionStrong" : "caption"}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2, minHeight: SIZES.header },
});
