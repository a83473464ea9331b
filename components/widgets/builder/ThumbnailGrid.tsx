import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import LabeledSection from "@/components/ui/LabeledSection";
import { SPACING } from "@/constants/spacing";

import { THUMBNAIL_GAP } from "./DesignThumbnail";

type Props = { label: string; children: ReactNode };

export default function ThumbnailGrid({ label, children }: Props): ReactElement {
  return (
    <LabeledSection label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {children}
      </View>
    </LabeledSection>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: THUMBNAIL_GAP,
    rowGap: SPACING.sm,
    marginHorizontal: -SPACING.xs,
  },
});
