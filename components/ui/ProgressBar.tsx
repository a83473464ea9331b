import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADII } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";
import { clampNumber } from "@/utils/numbers";

type Props = {
  label: string;
  /** From 0 to 1. */
  progress: number;
};

export default function ProgressBar({ label, progress }: Props): ReactElement {
  const { colors } = useTheme();
  const percentage = Math.round(clampNumber(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors.borderColor }]}
    >
      <View
        style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors.primaryColor }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, overflow: "hidden", borderRadius: RADII.pill },
  fill: { flex: 1, borderRadius: RADII.pill },
});
