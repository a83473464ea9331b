import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { RADII, SIZES, SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";
import type { ProgramDay, ProgramStep } from "@/domain/programs/program";
import { countCompletedSteps, type ProgramStatus } from "@/domain/programs/programProgress";

const MARKER_SIZE = 36;

function formatDayProgress(completedCount: number, stepCount: number): string {
  if (completedCount === stepCount) return "Complete";
  return completedCount === 0 ? `${stepCount} steps` : `${completedCount} of ${stepCount} steps`;
}

type Props = { day: ProgramDay; status: ProgramStatus; onOpenStep: (step: ProgramStep) => void };

/** A day that expands to its steps. The current day is expanded until the user changes that. */
export default function DaySection({ day, status, onOpenStep }: Props): ReactElement {
  const { colors } = useTheme();
  const [expansionOverride, setExpansionOverride] = useState<boolean | null>(null);
  const isCurrent = status.nextLocation?.day === day;
  const isExpanded = expansionOverride ?? isCurrent;
  const completedCount = countCompletedSteps(status, day);
  const isComplete = completedCount === day.steps.length;
  const progressText = formatDayProgress(completedCount, day.steps.length);

  function renderStep(step: ProgramStep, stepIndex: number): ReactElement {
    const isStepComplete = status.completedStepIds.has(step.id);
    return (
      <Touchable
        key={step.id}
        label={`Step ${stepIndex + 1}${isStepComplete ? ", complete" : ""}, ${step.prompt}`}
        onPress={() => onOpenStep(step)}
        style={styles.step}
      >
        <View style={styles.stepMarker}>
          <Icon
            name={isStepComplete ? "checkmark-circle" : "ellipse-outline"}
            size={20}
            color={isStepComplete ? "primaryColor" : "iconColor"}
          />
        </View>
        <AppText
          variant="detail"
          color={isStepComplete ? "secondaryText" : "primaryText"}
          style={styles.text}
        >
          {step.prompt}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.section, { borderBottomColor: colors.borderColor }]}>
      <Touchable
        label={`Day ${day.day}, ${day.title}, ${progressText}`}
        aria-expanded={isExpanded}
        onPress={() => setExpansionOverride(!isExpanded)}
        style={styles.header}
      >
        <View
          style={[
            styles.marker,
            { backgroundColor: isComplete ? colors.accentBackground : colors.controlBackground },
            isCurrent && { backgroundColor: colors.primaryColor },
          ]}
        >
          {isComplete ? (
            <Icon name="checkmark" size={20} />
          ) : (
            <AppText
              variant="detailStrong"
              color={isCurrent ? "onPrimaryColor" : "secondaryText"}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {day.day}
            </AppText>
          )}
        </View>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{day.title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {`Day ${day.day} · ${progressText}`}
          </AppText>
        </View>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="iconColor" />
      </Touchable>
      {isExpanded && <View style={styles.steps}>{day.steps.map(renderStep)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { borderBottomWidth: StyleSheet.hairlineWidth },
  header: { flexDirection: "row", alignItems: "center", gap: 14, paddingVertical: SPACING.md },
  marker: {
    alignItems: "center",
    justifyContent: "center",
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADII.pill,
  },
  text: { flex: 1 },
  steps: { paddingBottom: SPACING.sm },
  step: {
    flexDirection: "row",
    gap: 14,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.sm,
  },
  stepMarker: { alignItems: "center", width: MARKER_SIZE },
});
