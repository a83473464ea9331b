import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, Text } from "react-native";

import AppText from "@/components/ui/AppText";
import { useTheme } from "@/contexts/ThemeContext";
import { getMatchRanges } from "@/domain/search/matchRanges";

type Props = Omit<ComponentProps<typeof AppText>, "children"> & { text: string; query: string };

export default function HighlightedText({ text, query, ...textProps }: Props): ReactElement {
  const { colors } = useTheme();
  const ranges = getMatchRanges(text, query);
  const highlightColors = { backgroundColor: colors.searchHighlight, color: colors.primaryText };
  return (
    <AppText {...textProps}>
      {ranges.flatMap(({ start, end }, index) => [
        text.slice(ranges[index - 1]?.end ?? 0, start),
        <Text key={start} testID="search-highlight" style={[styles.highlight, highlightColors]}>
          {text.slice(start, end)}
        </Text>,
      ])}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  highlight: { borderRadius: 4 },
});
