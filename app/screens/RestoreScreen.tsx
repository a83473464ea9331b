import { useNavigationState, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";
import RestoreFilePrompt from "@/components/backup/RestoreFilePrompt";
import RestorePreview from "@/components/backup/RestorePreview";
import RestoreResult from "@/components/backup/RestoreResult";
import TransferProgress from "@/components/backup/TransferProgress";
import BackHeader from "@/components/layout/BackHeader";
import PageLayout from "@/components/layout/PageLayout";
import SectionGate from "@/components/layout/SectionGate";
import EmptyState from "@/components/ui/EmptyState";
import { useAppStore } from "@/contexts/StoreContext";
import { SECTION_NAMES } from "@/domain/appData";
import { useRestoreFlow } from "@/hooks/useRestoreFlow";

export default function RestoreScreen({
  navigation,
  route,
}: RootScreenProps<"Restore">): ReactElement {
  const showToast = useAppStore((state) => state.showToast);
  const { step, readProgress, pickFile, cancelReading, startRestore } = useRestoreFlow();
  const hasPanels = step.name === "preview" || step.name === "result";

  usePreventRemove(step.name === "preview" && step.activeMode !== null, () =>
    showToast({ message: "Your backup is being restored. Just a moment." }),
  );

  // A restore ends onboarding, which removes the only route below this one.
  const isFirstRoute = useNavigationState((state) => state.routes[0]?.key === route.key);
  useEffect(() => {
    if (isFirstRoute) navigation.reset({ index: 1, routes: [{ name: "Tabs" }, route] });
  }, [isFirstRoute, navigation, route]);

  return (
    <PageLayout
      // Each step starts scrolled to its top.
      key={step.name}
      header={<BackHeader title="Restore" />}
      isGrouped={hasPanels}
      isScrollable={hasPanels}
    >
      <SectionGate sectionNames={SECTION_NAMES} subject="all your data">
        {step.name === "prompt" && (
          <RestoreFilePrompt failure={step.failure} isPicking={step.isPicking} onPick={pickFile} />
        )}
        {step.name === "reading" && (
          <EmptyState
            icon="document-text-outline"
            title="Reading your backup"
            message={step.fileName}
          >
            <TransferProgress
              label="Checking the file"
              progress={readProgress}
              onCancel={cancelReading}
            />
          </EmptyState>
        )}
        {step.name === "preview" && (
          <RestorePreview
            backup={step.stagedBackup.backup}
            fileName={step.fileName}
            activeMode={step.activeMode}
            hasFailed={step.hasFailed}
            onRestore={startRestore}
          />
        )}
        {step.name === "result" && (
          <RestoreResult
            summary={step.summary}
            onDone={() => navigation.popTo("Tabs", { screen: "Today" })}
          />
        )}
      </SectionGate>
    </PageLayout>
  );
}
