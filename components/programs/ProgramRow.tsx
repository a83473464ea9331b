import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import GlyphIcon from "@/components/icons/GlyphIcon";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import ProgressBar from "@/components/ui/ProgressBar";
import Touchable from "@/components/ui/Touchable";
import { RADII, SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";
import { formatProgramLength, type Program } from "@/domain/programs/program";
import { formatProgramPosition } from "@/domain/programs/programProgress";
import { useIsPremium } from "@/hooks/useIsPremium";
import { usePremiumNavigation } from "@/hooks/usePremiumNavigation";
import { useProgramStatus } from "@/hooks/useProgramStatus";
import { useProgramTint } from "@/hooks/useProgramTint";

type Props = { program: Program };

export default function ProgramRow({ program }: Props): ReactElement {
  const { colors } = useTheme();
  const isPremium = useIsPremium();
  const openPremiumScreen = usePremiumNavigation();
  const tintColor = useProgramTint(program);
  const status = useProgramStatus(program);
  const summary = status.isStarted ? formatProgramPosition(status) : formatProgramLength(program);
  return (
    <Touchable
      label={`${program.title}, ${summary}${isPremium ? "" : ", Premium"}`}
      onPress={() => openPremiumScreen({ name: "Program", params: { programId: program.id } })}
      style={[styles.row, { backgroundColor: colors.raisedBackground }]}
    >
      <View style={[styles.badge, { backgroundColor: tintColor }]}>
        <GlyphIcon glyphId={program.glyphId} size={30} />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{program.title}</AppText>
        <AppText variant="detail" color="secondaryText">
          {summary}
        </AppText>
        {status.isStarted && (
          <View style={styles.progress}>
            <ProgressBar label={`${program.title} progress`} progress={status.completedFraction} />
          </View>
        )}
      </View>
      <Icon name={isPremium ? "chevron-forward" : "lock-closed"} size={18} color="iconColor" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    padding: SPACING.md,
    borderRadius: RADII.group,
  },
  badge: {
    alignItems: "center",
    justifyContent: "center",
    width: 52,
    height: 52,
    borderRadius: RADII.control,
  },
  text: { flex: 1 },
  progress: { marginTop: 6 },
});
