import Constants from "expo-constants";
import type { ReactElement } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";
import BackHeader from "@/components/layout/BackHeader";
import PageLayout from "@/components/layout/PageLayout";
import PremiumSection from "@/components/settings/PremiumSection";
import LabeledSection from "@/components/ui/LabeledSection";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";

export default function SettingsScreen({ navigation }: RootScreenProps<"Settings">): ReactElement {
  return (
    <PageLayout header={<BackHeader title="Settings" />} isGrouped isScrollable>
      <PremiumSection />
      <LabeledSection label="On this phone">
        <RowGroup>
          <Row
            icon="archive-outline"
            label="Backup"
            description="A backup file is the only way to bring your writing to a new phone."
            hasChevron
            onPress={() => navigation.navigate("Backup")}
          />
          <Row
            icon="grid-outline"
            label="How to add a widget"
            hasChevron
            onPress={() => navigation.navigate("WidgetGuide")}
          />
        </RowGroup>
      </LabeledSection>
      <LabeledSection label="About">
        <RowGroup>
          <Row
            icon="shield-checkmark-outline"
            label="Privacy"
            description="Mornleaf collects no data. What you write stays on this phone."
            hasChevron
            onPress={() => navigation.navigate("Legal", { page: "privacy" })}
          />
          <Row
            icon="document-text-outline"
            label="Terms of use"
            hasChevron
            onPress={() => navigation.navigate("Legal", { page: "terms" })}
          />
          <Row
            icon="library-outline"
            label="Licenses"
            hasChevron
            onPress={() => navigation.navigate("Legal", { page: "licenses" })}
          />
          <Row
            icon="information-circle-outline"
            label="Version"
            value={Constants.expoConfig?.version}
          />
        </RowGroup>
      </LabeledSection>
    </PageLayout>
  );
}
