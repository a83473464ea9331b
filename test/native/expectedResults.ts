/** The results that each harness must write, by the rules in renderSpec.ts and rotation.ts. */
import { colord } from "colord";

import type { Layer, Paint, PathLayer, UnitFrame } from "@/domain/widgets/renderSpec";
import { SECONDS_PER_HOUR, type SlotContent } from "@/domain/widgets/rotation";
import type { WidgetSnapshot } from "@/domain/widgets/widgetSnapshot";
import type { Size } from "@/utils/geometry";

const TIMELINE_HOUR_COUNT = 24;
const VERTICAL_FRACTIONS = { top: 0, center: 0.5, bottom: 1 };

function getUrl({ isLocked, affirmationId }: SlotContent) {
  if (isLocked) return "mornleaf://premium";
  if (affirmationId === null) return "mornleaf://today";
  return `mornleaf://affirmation/${encodeURIComponent(affirmationId)}`;
}

export function getExpectedContent(content: SlotContent) {
  return [content.slotId, getUrl(content), content.accessibilityLabel, content.textBlock.lines];
}

export function getExpectedChangeTimes({ premiumUntil }: WidgetSnapshot, time: number) {
  const hourTimes = Array.from(
    { length: TIMELINE_HOUR_COUNT },
    (_, index) => (Math.floor(time / SECONDS_PER_HOUR) + index + 1) * SECONDS_PER_HOUR,
  );
  const hasLapse = premiumUntil !== null && premiumUntil > time && premiumUntil < hourTimes.at(-1);
  const times = new Set(hasLapse ? [...hourTimes, premiumUntil] : hourTimes);
  return [...times].sort((first, second) => first - second);
}

function serializeColor(color: string) {
  const { r, g, b } = colord(color).toRgb();
  return [r, g, b];
}

function serializeFrame(frame: UnitFrame, { width, height }: Size) {
  return [frame.x * width, frame.y * height, frame.width * width, frame.height * height];
}

function serializePaint(paint: Paint, size: Size) {
  if (paint.type === "solid") return [paint.type, serializeColor(paint.color), paint.opacity];
  const points = [paint.start, paint.end].map(({ x, y }) => [x * size.width, y * size.height]);
  const stops = paint.stops.map((stop) => [stop.offset, serializeColor(stop.color), stop.opacity]);
  return [paint.type, ...points, stops];
}

function serializeCommands(layer: PathLayer, size: Size) {
  const [x, y, width, height] = serializeFrame(layer.frame, size);
  const side = Math.min(width, height);
  const [boxWidth, boxHeight] = layer.isStretched ? [width, height] : [side, side];
  return layer.commands.map(({ type, values }) => [
    type,
    ...Array.from({ length: values.length / 2 }, (_, index) => [
      x + width / 2 + (values[index * 2] - 0.5) * boxWidth,
      y + height / 2 + (values[index * 2 + 1] - 0.5) * boxHeight,
    ]),
  ]);
}

function serializeLayer(layer: Layer, size: Size, scale: number) {
  const outline =
    layer.type === "rectangle"
      ? [layer.type, serializeFrame(layer.frame, size), layer.cornerRadius * scale]
      : [layer.type, serializeCommands(layer, size)];
  return [outline, serializePaint(layer.paint, size), layer.strokeWidth * scale];
}

export function getExpectedDrawing({ spec, textBlock }: SlotContent, size: Size, isDark: boolean) {
  const { referenceSize, text } = spec;
  const appearance = (isDark && spec.dark) || spec.light;
  const scale = Math.min(size.width / referenceSize.width, size.height / referenceSize.height);
  const [x, y, width, height] = serializeFrame(text.frame, size);
  const rowHeight = textBlock.fontSize * scale * text.lineHeightRatio;
  const freeHeight = height - rowHeight * textBlock.lines.length;
  const top = y + freeHeight * VERTICAL_FRACTIONS[text.verticalAlignment];
  return {
    background: appearance.background.map((layer) => serializeLayer(layer, size, scale)),
    foreground: appearance.foreground.map((layer) => serializeLayer(layer, size, scale)),
    rows: textBlock.lines.map((line, row) => [line, [x, top + row * rowHeight, width, rowHeight]]),
    fontFace: text.fontFace,
    fontSize: textBlock.fontSize * scale,
    letterSpacing: text.letterSpacing,
    alignment: textBlock.alignment,
    textColor: serializeColor(appearance.textColor),
  };
}
