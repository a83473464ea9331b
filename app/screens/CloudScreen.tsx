import type { ReactElement } from "react";

import CloudView from "@/components/cloud/CloudView";
import SectionGate from "@/components/layout/SectionGate";

export default function CloudScreen(): ReactElement {
  return (
    <SectionGate sectionNames={["cloudSettings"]} subject="your cloud" pageTitle="Cloud">
      <CloudView />
    </SectionGate>
  );
}
