import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import SegmentedControl from "@/components/ui/SegmentedControl";
import SliderField from "@/components/ui/SliderField";
import { RADII, SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";
import { useDateFormatter } from "@/hooks/useDateFormatter";

import { createOptions, type PreviewMode } from "./builderOptions";

const MODE_LABELS = {
  color: "Full color",
  tinted: "Tinted",
  longest: "Longest",
  hours: "Later",
};
const HOME_OPTIONS = createOptions(["color", "tinted", "longest", "hours"], MODE_LABELS);
const LOCK_OPTIONS = createOptions(["color", "longest", "hours"], { ...MODE_LABELS, color: "Now" });

const MAX_HOUR_OFFSET = 12;
const HOUR_FORMAT: Intl.DateTimeFormatOptions = { hour: "numeric", minute: "2-digit" };

type Props = {
  isHome: boolean;
  mode: PreviewMode;
  hourOffset: number;
  /** The time that the preview shows. */
  date: Date;
  onChangeMode: (mode: PreviewMode) => void;
  onChangeHourOffset: (hourOffset: number) => void;
};

export default function PreviewControls({
  isHome,
  mode,
  hourOffset,
  date,
  onChangeMode,
  onChangeHourOffset,
}: Props): ReactElement {
  const { colors } = useTheme();
  const timeLabel = useDateFormatter(HOUR_FORMAT).format(date);
  return (
    <View style={[styles.controls, { backgroundColor: colors.controlBackground }]}>
      <SegmentedControl
        label="Preview"
        options={isHome ? HOME_OPTIONS : LOCK_OPTIONS}
        value={mode}
        onChange={onChangeMode}
      />
      {mode === "hours" && (
        <View style={styles.slider}>
          <SliderField
            label="Shows at"
            value={hourOffset}
            valueLabel={timeLabel}
            minimum={0}
            maximum={MAX_HOUR_OFFSET}
            step={1}
            onChange={onChangeHourOffset}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignSelf: "stretch", borderRadius: RADII.control },
  slider: { paddingHorizontal: SPACING.md },
});
