import { type ReactElement, useState } from "react";

import licenseData from "@/assets/data/licenses.json";
import AppText from "@/components/ui/AppText";
import LabeledSection from "@/components/ui/LabeledSection";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import Sheet from "@/components/ui/Sheet";

type Credit = (typeof licenseData.libraries)[number];

const SECTIONS = [
  { label: "Fonts and icons", credits: licenseData.fonts },
  { label: "Libraries", credits: licenseData.libraries },
];

export default function LicenseList(): ReactElement {
  const [openCredit, setOpenCredit] = useState<Credit | null>(null);
  return (
    <>
      <AppText color="secondaryText">
        Mornleaf is made with these open-source works. Tap one to read its license.
      </AppText>
      {SECTIONS.map(({ label, credits }) => (
        <LabeledSection key={label} label={label}>
          <RowGroup>
            {credits.map((credit) => (
              <Row
                key={credit.name}
                label={credit.name}
                description={credit.license}
                hasChevron
                onPress={() => setOpenCredit(credit)}
              />
            ))}
          </RowGroup>
        </LabeledSection>
      ))}
      {openCredit && (
        <Sheet title={openCredit.name} onClose={() => setOpenCredit(null)}>
          <AppText variant="detail" selectable>
            {licenseData.texts[openCredit.textIndex]}
          </AppText>
        </Sheet>
      )}
    </>
  );
}
