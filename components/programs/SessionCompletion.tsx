import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import Scenery from "@/components/card/Scenery";
import GlyphIcon from "@/components/icons/GlyphIcon";
import BackHeader from "@/components/layout/BackHeader";
import EditorLayout from "@/components/layout/EditorLayout";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Icon from "@/components/ui/Icon";
import LabeledSection from "@/components/ui/LabeledSection";
import { SHADOWS } from "@/constants/colors";
import { PROGRAM_TINTS } from "@/constants/programs";
import { RADII, SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";
import { getSceneryDrawing } from "@/domain/card/cardBackground";
import type { StepLocation } from "@/domain/programs/program";
import type { ProgramStatus } from "@/domain/programs/programProgress";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import StepAffirmation from "./StepAffirmation";

type Props = { location: StepLocation; status: ProgramStatus };

/** Ends a day or, when no step remains, the program. */
export default function SessionCompletion({ location, status }: Props): ReactElement {
  const navigation = useNavigation();
  const { colors, isDark } = useTheme();
  const { program, day } = location;
  const nextDay = status.nextLocation?.day;
  const title = nextDay ? `Day ${day.day} complete` : "Program complete";
  useAnnouncement(title);

  const footer = (
    <>
      {!nextDay && (
        <Button
          label="Open your journal"
          variant="plain"
          isCompact
          onPress={() => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Journal" }))}
        />
      )}
      <Button label="Done" onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <EditorLayout header={<BackHeader title={program.title} />} footer={footer}>
      <View style={styles.picture}>
        <Scenery drawing={getSceneryDrawing(PROGRAM_TINTS[program.tint].sceneryId, isDark)} />
        <View style={[styles.badge, { backgroundColor: colors.raisedBackground }]}>
          {nextDay ? (
            <Icon name="checkmark" size={40} />
          ) : (
            <GlyphIcon glyphId={program.glyphId} size={44} />
          )}
        </View>
      </View>
      <View aria-live="polite" style={styles.summary}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {nextDay
            ? `That’s enough for today. Day ${nextDay.day}, “${nextDay.title}”, is there when you’re ready.`
            : program.closingMessage}
        </AppText>
      </View>
      <LabeledSection label="Words to take with you">
        {day.steps.map((step) => (
          <StepAffirmation key={step.id} program={program} text={step.affirmation} />
        ))}
      </LabeledSection>
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  picture: {
    alignItems: "center",
    justifyContent: "center",
    width: "100%",
    aspectRatio: 1.5,
    overflow: "hidden",
    borderRadius: RADII.card,
  },
  badge: {
    alignItems: "center",
    justifyContent: "center",
    width: 84,
    height: 84,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.card,
  },
  summary: { gap: SPACING.sm },
});
