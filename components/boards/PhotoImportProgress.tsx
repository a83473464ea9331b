import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import ProgressBar from "@/components/ui/ProgressBar";
import { SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";
import type { ImportProgress } from "@/hooks/usePhotoImport";

type Props = ImportProgress;

export default function PhotoImportProgress({ completedCount, totalCount }: Props): ReactElement {
  return (
    <View style={styles.progress}>
      <AppText
        aria-live="polite"
        variant="detailMedium"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {`Adding photo ${completedCount + 1} of ${totalCount}`}
      </AppText>
      <ProgressBar label="Adding photos" progress={completedCount / totalCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, gap: 6, marginLeft: SPACING.sm },
});
