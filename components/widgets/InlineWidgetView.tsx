import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";

import { WHITE } from "@/constants/colors";
import { FONT_FAMILIES } from "@/constants/fonts";
import type { TextBlock } from "@/domain/widgets/renderSpec";
import { useDateFormatter } from "@/hooks/useDateFormatter";

const WEEKDAY_FORMAT: Intl.DateTimeFormatOptions = { weekday: "short" };

type Props = { textBlock: TextBlock; date?: Date; scale: number };

/** The line above the Lock Screen clock, where the system puts the date before the text. */
export default function InlineWidgetView({ textBlock, date, scale }: Props): ReactElement {
  const weekdayFormatter = useDateFormatter(WEEKDAY_FORMAT);
  const dateText = date ? `${weekdayFormatter.format(date)} ${date.getDate()} · ` : "";
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.text, { fontSize: textBlock.fontSize * scale, lineHeight: 26 * scale }]}
    >
      {dateText + textBlock.lines.join(" ")}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { color: WHITE, fontFamily: FONT_FAMILIES.sansSemibold, textAlign: "center" },
});
