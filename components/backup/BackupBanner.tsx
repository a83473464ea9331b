import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import AppText from "@/components/ui/AppText";
import GradientFill from "@/components/ui/GradientFill";
import { LANDSCAPE_HEIGHT, LANDSCAPE_WIDTH, type SceneryId } from "@/constants/cardAppearance";
import { RADII, SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";
import { getHeaderTextColor, getSceneryDrawing } from "@/domain/card/cardBackground";

const BAND_HEIGHT = 68;
const ORB_DIAMETER = 52;

/** Keeps the title larger than the detail at every text size. */
const MAX_TITLE_FONT_SCALE = 1.7;

type Props = { sceneryId: SceneryId; overline?: string; title: string; detail: string };

/** Text on a card scenery's sky. The landscape is flattened into a band that stays below the text. */
export default function BackupBanner({ sceneryId, overline, title, detail }: Props): ReactElement {
  const { isDark } = useTheme();
  const { skyColors, orb, layers } = getSceneryDrawing(sceneryId, isDark);
  const color = getHeaderTextColor(sceneryId, isDark);
  const orbLeft = `${(orb.x / LANDSCAPE_WIDTH) * 100}%` as const;
  return (
    <View style={styles.banner}>
      <View style={styles.text}>
        <GradientFill colors={skyColors.slice(0, 2)} />
        {overline ? (
          <AppText variant="overline" maxFontSizeMultiplier={1.5} style={{ color }}>
            {overline}
          </AppText>
        ) : null}
        <AppText
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          lineBreakStrategyIOS="push-out"
          textBreakStrategy="balanced"
          style={[styles.title, { color }]}
        >
          {title}
        </AppText>
        <AppText variant="detail" style={{ color }}>
          {detail}
        </AppText>
      </View>
      <View aria-hidden style={styles.band}>
        <GradientFill colors={[...skyColors.slice(1), skyColors[2]]} />
        <View style={[styles.orb, { left: orbLeft, backgroundColor: orb.color }]} />
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${LANDSCAPE_WIDTH} ${LANDSCAPE_HEIGHT}`}
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
        >
          {layers.map((layer) => (
            <Path
              key={layer.ridge}
              d={`${layer.ridge}V${LANDSCAPE_HEIGHT}H0Z`}
              fill={layer.color}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { overflow: "hidden", borderRadius: RADII.group },
  text: { gap: SPACING.xs, padding: SPACING.screen, paddingBottom: SPACING.xs },
  // At this size, "42 affirmations, 5 categories" fits one line on the narrowest phone.
  title: { fontSize: 20, lineHeight: 27 },
  // The overlap hides a seam between the two gradients at fractional pixel densities.
  band: { height: BAND_HEIGHT, marginTop: -1 },
  orb: {
    position: "absolute",
    top: SPACING.sm,
    width: ORB_DIAMETER,
    height: ORB_DIAMETER,
    marginLeft: -ORB_DIAMETER / 2,
    borderRadius: RADII.pill,
  },
});
