import type { ReactElement, ReactNode } from "react";

import SectionGate from "@/components/layout/SectionGate";
import PremiumGate from "@/components/premium/PremiumGate";
import type { SectionName } from "@/domain/appData";

type Props = { title: string; sectionNames: readonly SectionName[]; children: ReactNode };

/** Renders the screen in `children`, or a page with its locked, loading or error state. */
export default function ProgramGate({ title, sectionNames, children }: Props): ReactElement {
  return (
    <PremiumGate
      title="Programs are part of Premium"
      message="Your progress is kept, and everything you wrote is still in your journal."
      pageTitle={title}
    >
      <SectionGate sectionNames={sectionNames} subject="this program" pageTitle={title}>
        {children}
      </SectionGate>
    </PremiumGate>
  );
}
