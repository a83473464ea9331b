import type { ReactElement } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";
import BackHeader from "@/components/layout/BackHeader";
import PageLayout from "@/components/layout/PageLayout";
import { PRIVACY_TEXT, TERMS_TEXT } from "@/components/settings/policyTexts";
import LegalText from "@/components/settings/LegalText";
import LicenseList from "@/components/settings/LicenseList";

const PAGE_TITLES = { terms: "Terms of use", privacy: "Privacy", licenses: "Licenses" };

export default function LegalScreen({ route }: RootScreenProps<"Legal">): ReactElement {
  const { page } = route.params;
  return (
    <PageLayout
      header={<BackHeader title={PAGE_TITLES[page]} />}
      isGrouped={page === "licenses"}
      isScrollable
    >
      {page === "terms" && <LegalText policy={TERMS_TEXT} />}
      {page === "privacy" && <LegalText policy={PRIVACY_TEXT} />}
      {page === "licenses" && <LicenseList />}
    </PageLayout>
  );
}
