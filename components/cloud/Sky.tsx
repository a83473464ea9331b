import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, Ellipse, RadialGradient, Stop } from "react-native-svg";

import GradientFill from "@/components/ui/GradientFill";
import { CLOUD_SKIES, type CloudTheme, SKY_GLOWS } from "@/constants/cloudSkies";
import { useSvgId } from "@/hooks/useSvgId";
import { createSeededRandom } from "@/utils/random";

const STAR_COUNT = 48;
/** Its multiples, modulo 1, spread any number of stars evenly across the width. */
const GOLDEN_RATIO = 1.618;

const getRandom = createSeededRandom(11);
const STARS = Array.from({ length: STAR_COUNT }, (_, index) => ({
  cx: `${(((index + 1) * GOLDEN_RATIO) % 1) * 100}%`,
  cy: `${getRandom() ** 1.6 * 90}%`,
  r: 0.6 + getRandom() * 0.9,
}));

type Props = { theme: CloudTheme; maxStarCount?: number };

/** Fills its parent. `listSkyColors` must cover every color that is drawn here. */
export default function Sky({ theme, maxStarCount }: Props): ReactElement {
  const glowId = useSvgId();
  const { gradientColors, glowColor, glowOpacity, starColor } = CLOUD_SKIES[theme];
  return (
    <View aria-hidden style={styles.sky}>
      <GradientFill colors={gradientColors} />
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset={0} stopColor={glowColor} stopOpacity={glowOpacity} />
            <Stop offset={0.55} stopColor={glowColor} stopOpacity={glowOpacity * 0.45} />
            <Stop offset={1} stopColor={glowColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {SKY_GLOWS.map((glow, index) => (
          <Ellipse key={index} {...glow} fill={`url(#${glowId})`} />
        ))}
      </Svg>
      {starColor && (
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          {STARS.slice(0, maxStarCount).map((star, index) => (
            <Circle key={index} {...star} fill={starColor} />
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: "absolute", inset: 0, pointerEvents: "none" },
});
