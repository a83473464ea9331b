import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import BackHeader from "@/components/layout/BackHeader";
import PageLayout from "@/components/layout/PageLayout";
import Notice from "@/components/ui/Notice";
import SegmentedControl from "@/components/ui/SegmentedControl";
import GuideStepCard from "@/components/widgets/guide/GuideStepCard";
import { GUIDE_STEPS } from "@/components/widgets/guide/guideSteps";
import { SPACING } from "@/constants/spacing";
import { useServices } from "@/contexts/ServicesContext";

const IOS_GUIDES = [
  { value: "iosHome", label: "Home Screen" },
  { value: "iosLock", label: "Lock Screen" },
] as const;

export default function WidgetGuideScreen(): ReactElement {
  const { supportsLockScreen } = useServices().widgetBridge;
  const [iosGuideName, setIosGuideName] = useState<"iosHome" | "iosLock">("iosHome");
  const steps = GUIDE_STEPS[supportsLockScreen ? iosGuideName : "android"];
  return (
    <PageLayout header={<BackHeader title="Add a widget" />} isGrouped isScrollable>
      <View style={styles.content}>
        {supportsLockScreen && (
          <SegmentedControl
            label="Screen"
            options={IOS_GUIDES}
            value={iosGuideName}
            onChange={setIosGuideName}
          />
        )}
        {steps.map((step, index) => (
          <GuideStepCard key={step.title} step={step} stepNumber={index + 1} />
        ))}
        <Notice message="Widgets change about once an hour, even when Mornleaf is closed. Tap one to open its affirmation." />
      </View>
    </PageLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
