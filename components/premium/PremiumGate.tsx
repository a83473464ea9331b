import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import { useIsPremium } from "@/hooks/useIsPremium";

type Props = { title: string; message: string; children: ReactNode };

/** Renders `children` while premium is active, and a locked state that fills its parent otherwise. */
export default function PremiumGate({ title, message, children }: Props): ReactElement {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  if (isPremium) return <>{children}</>;
  return (
    <EmptyState icon="lock-closed-outline" title={title} message={message}>
      <Button label="See Premium plans" onPress={() => navigation.navigate("Paywall")} />
      <Button label="Not now" variant="plain" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
