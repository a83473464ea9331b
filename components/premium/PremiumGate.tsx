import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

import BackHeader from "@/components/layout/BackHeader";
import PageLayout from "@/components/layout/PageLayout";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import { useIsPremium } from "@/hooks/useIsPremium";

type Props = {
  title: string;
  message: string;
  /** For a gate around a whole screen: its locked state gets a page with this title. */
  pageTitle?: string;
  children: ReactNode;
};

/** Renders `children` while premium is active, and a locked state otherwise. */
export default function PremiumGate({ title, message, pageTitle, children }: Props): ReactElement {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  if (isPremium) return <>{children}</>;
  const lockedState = (
    <EmptyState icon="lock-closed-outline" title={title} message={message}>
      <Button label="See Premium plans" onPress={() => navigation.navigate("Paywall")} />
      <Button label="Not now" variant="plain" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
  if (!pageTitle) return lockedState;
  return <PageLayout header={<BackHeader title={pageTitle} />}>{lockedState}</PageLayout>;
}
