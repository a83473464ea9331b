import type { ReactElement, ReactNode } from "react";

import { useAppStore } from "@/contexts/StoreContext";
import type { SectionName } from "@/domain/appData";
import { getLoadStatus } from "@/state/storageSlice";

import BackHeader from "./BackHeader";
import PageLayout from "./PageLayout";
import SectionStatus from "./SectionStatus";

type Props = {
  sectionNames: readonly SectionName[];
  /** Completes "Couldn’t open …", such as "your journal". */
  subject: string;
  /** For a gate around a whole screen: its loading and error states get a page with this title. */
  pageTitle?: string;
  children: ReactNode;
};

/** Renders `children` once the sections are loaded, and offers Retry after a failed read. */
export default function SectionGate({
  sectionNames,
  subject,
  pageTitle,
  children,
}: Props): ReactElement {
  const loadStatus = useAppStore((state) => getLoadStatus(state, sectionNames));
  const loadSections = useAppStore((state) => state.loadSections);
  if (loadStatus === "loaded") return <>{children}</>;
  const status = (
    <SectionStatus
      hasFailed={loadStatus === "failed"}
      subject={subject}
      onRetry={() => loadSections(sectionNames)}
    />
  );
  if (!pageTitle) return status;
  return <PageLayout header={<BackHeader title={pageTitle} />}>{status}</PageLayout>;
}
