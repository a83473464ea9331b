import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import GradientFill from "@/components/ui/GradientFill";
import { LANDSCAPE_HEIGHT, LANDSCAPE_WIDTH, type SceneryDrawing } from "@/constants/cardAppearance";

/** Fractions of the width and height. The header's area at the top left has no star. */
const STAR_POSITIONS = [
  [0.03, 0.3],
  [0.97, 0.24],
  [0.7, 0.08],
  [0.95, 0.46],
  [0.04, 0.55],
  [0.8, 0.165],
  [0.3, 0.36],
  [0.62, 0.3],
  [0.48, 0.5],
  [0.15, 0.42],
] as const;

type Props = { drawing: SceneryDrawing };

/** Fills its parent with a sky and, along the bottom edge, a landscape. */
export default function Scenery({ drawing }: Props): ReactElement {
  const { skyColors, orb, layers, hasStars } = drawing;
  return (
    <View aria-hidden style={styles.scenery}>
      <GradientFill colors={skyColors} />
      {hasStars && (
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          {STAR_POSITIONS.map(([x, y], index) => (
            <Circle
              key={index}
              cx={`${x * 100}%`}
              cy={`${y * 100}%`}
              r={index % 3 === 0 ? 1.4 : 0.9}
              fill={orb.color}
            />
          ))}
        </Svg>
      )}
      <View style={styles.landscape}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${LANDSCAPE_WIDTH} ${LANDSCAPE_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Circle cx={orb.x} cy={orb.y} r={orb.radius * 1.28} fill={orb.color} opacity={0.18} />
          <Circle cx={orb.x} cy={orb.y} r={orb.radius} fill={orb.color} />
          {layers.map(({ ridge, color }) => (
            <Path key={ridge} d={`${ridge}V${LANDSCAPE_HEIGHT}H0Z`} fill={color} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scenery: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  landscape: {
    position: "absolute",
    bottom: -1,
    width: "100%",
    aspectRatio: LANDSCAPE_WIDTH / LANDSCAPE_HEIGHT,
  },
});
