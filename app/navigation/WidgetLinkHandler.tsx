import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useAppStore } from "@/contexts/StoreContext";
import { useWidgetLink } from "@/hooks/useWidgetLink";

/** Opens what a widget tap names. It mounts with the tabs, so a tap waits for onboarding. */
export default function WidgetLinkHandler(): null {
  const navigation = useNavigation();
  const link = useWidgetLink();
  const showOnCard = useAppStore((state) => state.showOnCard);
  const answerConfirmation = useAppStore((state) => state.answerConfirmation);

  useEffect(() => {
    if (!link) return;
    // An open question would act for a screen that is about to close.
    answerConfirmation(false);
    if (link.target === "affirmation") showOnCard(link.affirmationId);
    if (link.target === "premium") navigation.navigate("Paywall");
    else navigation.navigate("Tabs", { screen: "Today" }, { pop: true });
  }, [link, navigation, showOnCard, answerConfirmation]);

  return null;
}
