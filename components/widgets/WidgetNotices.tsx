import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import Notice from "@/components/ui/Notice";
import { useAppStore } from "@/contexts/StoreContext";
import { getSyncErrorMessage } from "@/domain/widgets/widgetMessages";
import { useIsPremium } from "@/hooks/useIsPremium";

export default function WidgetNotices(): ReactElement {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const errorCode = useAppStore((state) => state.widgetSyncErrorCode);
  const syncWidgets = useAppStore((state) => state.syncWidgets);
  const isCollectionEmpty = useAppStore((state) => state.affirmations.length === 0);
  const hasPremiumConfigs = useAppStore(
    (state) => state.isEntitlementKnown && state.widgetConfigs.some((config) => config.premiumOnly),
  );
  return (
    <>
      {errorCode !== null && (
        <Notice
          tone="error"
          title="Couldn’t update your widgets"
          message={getSyncErrorMessage(errorCode)}
          action={{ label: "Try again", onPress: () => void syncWidgets({ isForced: true }) }}
        />
      )}
      {isCollectionEmpty && (
        <Notice
          title="Your widgets need some words"
          message="Add an affirmation and it appears here straight away."
          action={{
            label: "Add an affirmation",
            onPress: () => navigation.navigate("AffirmationEditor"),
          }}
        />
      )}
      {hasPremiumConfigs && !isPremium && (
        <Notice
          title="Your designs are saved"
          message="Widgets use the bare surface for now. Your designs and extra slots return with Premium."
          action={{ label: "See Premium plans", onPress: () => navigation.navigate("Paywall") }}
        />
      )}
    </>
  );
}
