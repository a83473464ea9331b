import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import SectionGate from "@/components/layout/SectionGate";
import { SPACING } from "@/constants/spacing";
import { PROGRAMS } from "@/domain/programs/program";
import { PROGRESS_SECTION_NAMES } from "@/domain/programs/programProgress";

import ProgramRow from "./ProgramRow";

export default function ProgramList(): ReactElement {
  return (
    <SectionGate sectionNames={PROGRESS_SECTION_NAMES} subject="your programs">
      <View style={styles.list}>
        {PROGRAMS.map((program) => (
          <ProgramRow key={program.id} program={program} />
        ))}
      </View>
    </SectionGate>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
