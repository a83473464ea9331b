import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import BillingNotice from "@/components/premium/BillingNotice";
import PendingPurchaseNotice from "@/components/premium/PendingPurchaseNotice";
import SubscriptionOverlapNotice from "@/components/premium/SubscriptionOverlapNotice";
import { useBillingRequests } from "@/components/premium/useBillingRequests";
import { usePremiumStatus } from "@/components/premium/usePremiumStatus";
import Icon from "@/components/ui/Icon";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import { SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import { useTheme } from "@/contexts/ThemeContext";

import PremiumStatusCard from "./PremiumStatusCard";

export default function PremiumSection(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { activePlanId, title, description } = usePremiumStatus();
  const hasSubscription = useAppStore((state) => state.entitlement.expiresAt !== null);
  const activeRequest = useAppStore((state) => state.activeBillingRequest);
  const { outcome, startRestore, openSubscriptionPage } = useBillingRequests();
  return (
    <View style={styles.section}>
      <PremiumStatusCard title={title} description={description} />
      {activePlanId === "lifetime" && (
        <SubscriptionOverlapNotice onManageSubscription={openSubscriptionPage} />
      )}
      <PendingPurchaseNotice />
      <RowGroup>
        {activePlanId !== "lifetime" && (
          <Row
            icon="sparkles-outline"
            label={activePlanId ? "Change plan" : "See Premium plans"}
            hasChevron
            onPress={() => navigation.navigate("Paywall")}
          />
        )}
        {hasSubscription && (
          <Row
            icon="card-outline"
            label="Manage subscription"
            trailing={<Icon name="open-outline" size={18} color="iconColor" />}
            onPress={openSubscriptionPage}
          />
        )}
        <Row
          icon="refresh-outline"
          label={activeRequest === "restore" ? "Restoring…" : "Restore purchases"}
          trailing={
            activeRequest === "restore" && <ActivityIndicator color={colors.primaryColor} />
          }
          isDisabled={activeRequest === "purchase"}
          onPress={startRestore}
        />
      </RowGroup>
      {outcome && <BillingNotice outcome={outcome} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
