import type { ReactElement } from "react";
import { Defs, LinearGradient, Path, RadialGradient, Rect, Stop } from "react-native-svg";

import type { Layer, Paint, PathLayer } from "@/domain/widgets/renderSpec";
import { alignSquare, type Box, toBox } from "@/domain/widgets/widgetLayers";
import { useSvgId } from "@/hooks/useSvgId";
import type { Size } from "@/utils/geometry";

function formatPath({ commands, isStretched }: PathLayer, frame: Box): string {
  const side = Math.min(frame.width, frame.height);
  const { x, y, width, height } = isStretched ? frame : alignSquare(frame, side, 0.5, 0.5);
  const toPoint = (value: number, index: number): string =>
    (index % 2 === 0 ? x + value * width : y + value * height).toFixed(2);
  return commands.map(({ type, values }) => type + values.map(toPoint).join(" ")).join("");
}

function renderGradient(paint: Paint, id: string, { width, height }: Size): ReactElement | null {
  if (paint.type === "solid") return null;
  const [x1, y1] = [paint.start.x * width, paint.start.y * height];
  const [x2, y2] = [paint.end.x * width, paint.end.y * height];
  const stops = paint.stops.map(({ offset, color, opacity }) => (
    <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
  ));
  return (
    <Defs>
      {paint.type === "linear" ? (
        <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={x1} y1={y1} x2={x2} y2={y2}>
          {stops}
        </LinearGradient>
      ) : (
        <RadialGradient
          id={id}
          gradientUnits="userSpaceOnUse"
          cx={x1}
          cy={y1}
          r={Math.hypot(x2 - x1, y2 - y1)}
        >
          {stops}
        </RadialGradient>
      )}
    </Defs>
  );
}

type Props = { layer: Layer; size: Size };

/** Draws one layer of a render spec inside an `Svg` whose view box is `size`. */
export default function LayerShape({ layer, size }: Props): ReactElement {
  const gradientId = useSvgId();
  const { paint, strokeWidth } = layer;
  const frame = toBox(layer.frame, size);
  const brush = paint.type === "solid" ? paint.color : `url(#${gradientId})`;
  const shapeProps = {
    fill: strokeWidth === 0 ? brush : "none",
    stroke: strokeWidth === 0 ? "none" : brush,
    strokeWidth,
    opacity: paint.type === "solid" ? paint.opacity : 1,
  };
  return (
    <>
      {renderGradient(paint, gradientId, size)}
      {layer.type === "rectangle" ? (
        <Rect {...frame} rx={layer.cornerRadius} {...shapeProps} />
      ) : (
        <Path
          d={formatPath(layer, frame)}
          strokeLinecap="round"
          strokeLinejoin="round"
          {...shapeProps}
        />
      )}
    </>
  );
}
