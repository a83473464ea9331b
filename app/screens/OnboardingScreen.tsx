import { type ReactElement, useState } from "react";

import SectionGate from "@/components/layout/SectionGate";
import FirstAffirmationForm from "@/components/onboarding/FirstAffirmationForm";
import IntroSlides from "@/components/onboarding/IntroSlides";
import { COLLECTION_SECTION_NAMES } from "@/domain/appData";

export default function OnboardingScreen(): ReactElement {
  const [hasSeenSlides, setHasSeenSlides] = useState(false);
  return (
    <SectionGate sectionNames={COLLECTION_SECTION_NAMES} subject="your collection">
      {hasSeenSlides ? (
        <FirstAffirmationForm />
      ) : (
        <IntroSlides onFinish={() => setHasSeenSlides(true)} />
      )}
    </SectionGate>
  );
}
