import type { ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { FONT_FAMILIES } from "@/constants/fonts";
import { RADII, SIZES, SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";

import Icon from "./Icon";
import IconButton from "./IconButton";

type Props = {
  /** Also the placeholder. */
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
};

export default function SearchBar({ label, query, onChangeQuery }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.controlBackground }]}>
      <Icon name="search" size={19} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primaryColor}
        value={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={[styles.input, { color: colors.primaryText }]}
      />
      {query !== "" && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="iconColor"
          onPress={() => onChangeQuery("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 14,
    borderRadius: RADII.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.searchBar,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    fontFamily: FONT_FAMILIES.sansRegular,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
