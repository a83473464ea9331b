import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import PageLayout from "@/components/layout/PageLayout";
import SectionGate from "@/components/layout/SectionGate";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import WidgetNotices from "@/components/widgets/WidgetNotices";
import WidgetsHeader from "@/components/widgets/WidgetsHeader";
import WidgetSlotList from "@/components/widgets/WidgetSlotList";
import { WIDGET_SECTION_NAMES } from "@/state/widgetSlice";

export default function WidgetsTab(): ReactElement {
  const navigation = useNavigation();
  return (
    <PageLayout header={<WidgetsHeader />} isGrouped isScrollable>
      <SectionGate sectionNames={WIDGET_SECTION_NAMES} subject="your widgets">
        <WidgetNotices />
        <WidgetSlotList />
        <RowGroup>
          <Row
            icon="add-circle-outline"
            label="How to add a widget"
            hasChevron
            onPress={() => navigation.navigate("WidgetGuide")}
          />
        </RowGroup>
      </SectionGate>
    </PageLayout>
  );
}
