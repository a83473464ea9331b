import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Touchable from "@/components/ui/Touchable";
import { SIZES, SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";

type Props<Name> = { names: readonly Name[]; selectedName: Name; onSelect: (name: Name) => void };

export default function BuilderTabBar<Name extends string>({
  names,
  selectedName,
  onSelect,
}: Props<Name>): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { borderBottomColor: colors.borderColor }]}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {names.map((name) => {
          const isSelected = name === selectedName;
          return (
            <Touchable
              key={name}
              role="tab"
              label={name}
              aria-selected={isSelected}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              <View
                style={[styles.label, isSelected && { borderBottomColor: colors.primaryColor }]}
              >
                <AppText
                  variant={isSelected ? "detailStrong" : "detailMedium"}
                  color={isSelected ? "primaryColor" : "secondaryText"}
                  maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                >
                  {name}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: StyleSheet.hairlineWidth },
  tabs: { flexGrow: 1, paddingHorizontal: SPACING.md },
  tab: { flexGrow: 1, alignItems: "center", minWidth: SIZES.touchTarget, paddingHorizontal: 5 },
  label: {
    justifyContent: "center",
    minHeight: SIZES.touchTarget + 2,
    borderBottomWidth: 2,
    borderBottomColor: "transparent",
  },
});
