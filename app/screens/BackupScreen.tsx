import type { ReactElement } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";
import BackupBanner from "@/components/backup/BackupBanner";
import ExportPanel from "@/components/backup/ExportPanel";
import BackHeader from "@/components/layout/BackHeader";
import PageLayout from "@/components/layout/PageLayout";
import SectionGate from "@/components/layout/SectionGate";
import LabeledSection from "@/components/ui/LabeledSection";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import { useAppStore } from "@/contexts/StoreContext";
import { SECTION_NAMES } from "@/domain/appData";
import { useDateFormatter } from "@/hooks/useDateFormatter";

const DATE_OPTIONS: Intl.DateTimeFormatOptions = {
  year: "numeric",
  month: "short",
  day: "numeric",
};

export default function BackupScreen({ navigation }: RootScreenProps<"Backup">): ReactElement {
  const dateFormatter = useDateFormatter(DATE_OPTIONS);
  const lastBackupAt = useAppStore((state) => state.preferences.lastBackupAt);
  return (
    <PageLayout header={<BackHeader title="Backup & Import" />} isGrouped isScrollable>
      <BackupBanner
        sceneryId="dawn"
        overline={lastBackupAt ? "Last backup file created" : undefined}
        title={lastBackupAt ? dateFormatter.format(new Date(lastBackupAt)) : "No backup yet"}
        detail="Everything stays on this phone, so a backup file is the only way to move it to a new one."
      />
      <LabeledSection label="Export">
        <SectionGate sectionNames={SECTION_NAMES} subject="all your data">
          <ExportPanel />
        </SectionGate>
      </LabeledSection>
      <LabeledSection label="Restore and import">
        <RowGroup>
          <Row
            label="Restore from backup"
            description="Preview a file, then merge or replace"
            icon="time-outline"
            hasChevron
            onPress={() => navigation.navigate("Restore")}
          />
          <Row
            label="Import from text"
            description="Paste a list, or choose a text file"
            icon="document-text-outline"
            hasChevron
            onPress={() => navigation.navigate("Import")}
          />
        </RowGroup>
      </LabeledSection>
    </PageLayout>
  );
}
