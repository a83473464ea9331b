import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Rect, Text } from "react-native-svg";

import GradientFill from "@/components/ui/GradientFill";
import { DARK_INK, WHITE } from "@/constants/colors";
import { FONT_FAMILIES } from "@/constants/fonts";
import { RADII } from "@/constants/spacing";
import { FALLBACK_GLYPH } from "@/constants/widgetGlyphs";
import { WALLPAPER_COLORS, WIDGET_PALETTES } from "@/constants/widgetPalettes";

import type { IllustrationName } from "./guideSteps";

const WIDTH = 96;
const HEIGHT = 116;
const COLUMN_XS = [10, 30, 50, 70];
const [ACCENT_COLOR] = WIDGET_PALETTES.sunrise.colors;
const LINE_PROPS = {
  fill: "none",
  stroke: DARK_INK,
  strokeLinecap: "round",
  strokeLinejoin: "round",
} as const;

function drawAppIcons(rowYs: readonly number[]): ReactElement[] {
  return rowYs.flatMap((y) =>
    COLUMN_XS.map((x) => (
      <Rect
        key={`${x}-${y}`}
        x={x}
        y={y}
        width={16}
        height={16}
        rx={4.5}
        fill={WHITE}
        opacity={0.24}
      />
    )),
  );
}

function drawTouch(x: number, y: number): ReactElement[] {
  return [17, 11, 6].map((radius) => (
    <Circle
      key={radius}
      cx={x}
      cy={y}
      r={radius}
      fill={ACCENT_COLOR}
      opacity={radius === 6 ? 1 : 0.25}
    />
  ));
}

function drawWidget(x: number, y: number, width: number): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect width={width} height={36} rx={7} fill={ACCENT_COLOR} />
      <Path
        d={FALLBACK_GLYPH.path}
        transform="translate(5 4) scale(0.5)"
        strokeWidth={2}
        {...LINE_PROPS}
      />
      <Path d={`M7 23H${width - 12}M7 29H${width * 0.55}`} strokeWidth={2} {...LINE_PROPS} />
    </G>
  );
}

const CLOCK = (
  <>
    <Rect x={32} y={15} width={32} height={3} rx={1.5} fill={WHITE} opacity={0.6} />
    <Text
      x={WIDTH / 2}
      y={46}
      fill={WHITE}
      fontFamily={FONT_FAMILIES.sansSemibold}
      fontSize={27}
      textAnchor="middle"
    >
      9:41
    </Text>
  </>
);

const DRAWINGS: Record<IllustrationName, ReactElement> = {
  holdHome: (
    <>
      {drawAppIcons([12, 33])}
      {drawTouch(48, 82)}
    </>
  ),
  holdLock: (
    <>
      {CLOCK}
      {drawTouch(48, 82)}
    </>
  ),
  editMenu: (
    <>
      {drawAppIcons([68, 89])}
      <Rect x={10} y={12} width={64} height={46} rx={7} fill={WHITE} />
      <Rect x={13} y={15} width={58} height={18} rx={5} fill={ACCENT_COLOR} />
      <Path d="M19 24H27M23 20V28M33 24H63" strokeWidth={2} {...LINE_PROPS} />
      <Path d="M19 41H58M19 50H48" strokeWidth={2} opacity={0.25} {...LINE_PROPS} />
    </>
  ),
  gallery: (
    <>
      <Rect x={5} y={18} width={86} height={93} rx={8} fill={WHITE} />
      <Rect x={11} y={26} width={74} height={15} rx={7.5} fill={DARK_INK} opacity={0.09} />
      <Text x={18} y={36.5} fill={DARK_INK} fontFamily={FONT_FAMILIES.sansSemibold} fontSize={8.5}>
        Mornleaf
      </Text>
      {drawWidget(30, 50, 36)}
      <Rect x={18} y={93} width={60} height={11} rx={5.5} fill={DARK_INK} />
    </>
  ),
  placedHome: (
    <>
      {drawWidget(10, 12, 76)}
      {drawAppIcons([56, 77])}
    </>
  ),
  lockArea: (
    <>
      {CLOCK}
      <Rect
        x={9}
        y={55}
        width={78}
        height={23}
        rx={7}
        fill="none"
        stroke={ACCENT_COLOR}
        strokeDasharray="3 3"
      />
      {drawTouch(60, 72)}
    </>
  ),
  placedLock: (
    <>
      {CLOCK}
      {COLUMN_XS.map((x) => (
        <G key={x}>
          <Circle cx={x + 8} cy={66} r={8.8} fill={ACCENT_COLOR} />
          <Path
            d={`M${x + 4} 64H${x + 12}M${x + 5.5} 68H${x + 10.5}`}
            strokeWidth={1.5}
            {...LINE_PROPS}
          />
        </G>
      ))}
    </>
  ),
};

/** A small phone screen that shows one step of the guide. */
export default function GuideIllustration({ name }: { name: IllustrationName }): ReactElement {
  return (
    <View aria-hidden style={styles.screen}>
      <GradientFill colors={WALLPAPER_COLORS.lock} direction="diagonal" />
      <View>
        <Svg width={WIDTH} height={HEIGHT}>
          {DRAWINGS[name]}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { width: WIDTH, height: HEIGHT, overflow: "hidden", borderRadius: RADII.control },
});
