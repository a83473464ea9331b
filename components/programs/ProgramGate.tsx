import type { ReactElement, ReactNode } from "react";

import BackHeader from "@/components/layout/BackHeader";
import PageLayout from "@/components/layout/PageLayout";
import SectionGate from "@/components/layout/SectionGate";
import PremiumGate from "@/components/premium/PremiumGate";
import type { SectionName } from "@/domain/appData";
import { useIsPremium } from "@/hooks/useIsPremium";

type Props = { title: string; sectionNames: readonly SectionName[]; children: ReactNode };

/** Renders the screen in `children`, or a page with its locked, loading or error state. */
export default function ProgramGate({ title, sectionNames, children }: Props): ReactElement {
  const isPremium = useIsPremium();
  if (!isPremium) {
    return (
      <PageLayout header={<BackHeader title={title} />}>
        <PremiumGate
          title="Programs are part of Premium"
          message="Your progress is kept, and everything you wrote is still in your journal."
        >
          {null}
        </PremiumGate>
      </PageLayout>
    );
  }
  return (
    <SectionGate sectionNames={sectionNames} subject="this program" pageTitle={title}>
      {children}
    </SectionGate>
  );
}
