import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";

import { FONT_FAMILIES } from "@/constants/fonts";
import type { WidgetDrawing } from "@/domain/widgets/widgetDrawing";
import { toBox } from "@/domain/widgets/widgetLayers";

const VERTICAL_RATIOS = { top: 0, center: 0.5, bottom: 1 };

type Props = { drawing: WidgetDrawing; color: string; scale: number };

/** Draws each line in its own row, as the native renderers do. */
export default function TextLines({
  drawing: { spec, textBlock },
  color,
  scale,
}: Props): ReactElement {
  const { text, referenceSize } = spec;
  const frame = toBox(text.frame, {
    width: referenceSize.width * scale,
    height: referenceSize.height * scale,
  });
  const fontSize = textBlock.fontSize * scale;
  const rowHeight = fontSize * text.lineHeightRatio;
  const freeHeight = frame.height - rowHeight * textBlock.lines.length;
  const firstRowCenter =
    frame.y + freeHeight * VERTICAL_RATIOS[text.verticalAlignment] + rowHeight / 2;
  // The view of a line is larger than its row on every side, so that no letter is clipped.
  const width = frame.width + 2 * fontSize;
  const lineStyle = {
    left: frame.x - fontSize,
    width,
    maxWidth: width,
    paddingLeft: textBlock.alignment === "left" ? fontSize : 0,
    paddingRight: textBlock.alignment === "right" ? fontSize : 0,
    lineHeight: 2 * fontSize,
    color,
    fontSize,
    fontFamily: FONT_FAMILIES[text.fontFace],
    letterSpacing: text.letterSpacing * fontSize,
    textAlign: textBlock.alignment,
  };
  return (
    <>
      {textBlock.lines.map((line, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.line, lineStyle, { top: firstRowCenter + index * rowHeight - fontSize }]}
        >
          {line}
        </Text>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  line: { position: "absolute" },
});
