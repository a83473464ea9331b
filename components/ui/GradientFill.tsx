import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { useSvgId } from "@/hooks/useSvgId";

type Props = {
  /** Evenly spaced stops. */
  colors: readonly string[];
  opacities?: readonly number[];
  direction?: "vertical" | "diagonal";
};

/** Fills its parent with a linear gradient. */
export default function GradientFill({
  colors,
  opacities,
  direction = "vertical",
}: Props): ReactElement {
  const gradientId = useSvgId();
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            x2={direction === "vertical" ? 0 : 1}
            y2={1}
          >
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={index / Math.max(colors.length - 1, 1)}
                stopColor={color}
                stopOpacity={opacities?.[index] ?? 1}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: "absolute", inset: 0, pointerEvents: "none" },
});
