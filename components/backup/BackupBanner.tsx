import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import Scenery from "@/components/card/Scenery";
import AppText from "@/components/ui/AppText";
import type { SceneryId } from "@/constants/cardAppearance";
import { RADII, SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";
import { getHeaderTextColor, getSceneryDrawing } from "@/domain/card/cardBackground";

/** The height below the text in which the landscape shows. */
const LANDSCAPE_CLEARANCE = 72;

type Props = { sceneryId: SceneryId; overline?: string; title: string; detail: string };

export default function BackupBanner({ sceneryId, overline, title, detail }: Props): ReactElement {
  const { isDark } = useTheme();
  const drawing = getSceneryDrawing(sceneryId, isDark);
  const color = getHeaderTextColor(sceneryId, isDark);
  return (
    <View style={[styles.banner, { backgroundColor: drawing.skyColors[0] }]}>
      <View style={styles.scenery}>
        <Scenery drawing={drawing} />
      </View>
      {overline ? (
        <AppText variant="overline" style={{ color }}>
          {overline}
        </AppText>
      ) : null}
      <AppText role="heading" variant="heading" style={{ color }}>
        {title}
      </AppText>
      <AppText variant="detail" style={{ color }}>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: SPACING.xs,
    overflow: "hidden",
    padding: SPACING.screen,
    paddingBottom: SPACING.screen + LANDSCAPE_CLEARANCE,
    borderRadius: RADII.group,
  },
  scenery: { position: "absolute", inset: 0, bottom: -120 },
});
