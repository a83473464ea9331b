import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import Button from "@/components/ui/Button";
import { useAppStore } from "@/contexts/StoreContext";

type Props = { onRestore: () => void };

export default function PaywallLinks({ onRestore }: Props): ReactElement {
  const navigation = useNavigation();
  const activeRequest = useAppStore((state) => state.activeBillingRequest);
  return (
    <View style={styles.links}>
      <Button
        label={activeRequest === "restore" ? "Restoring…" : "Restore purchases"}
        variant="plain"
        isCompact
        isBusy={activeRequest === "restore"}
        isDisabled={activeRequest === "purchase"}
        onPress={onRestore}
        style={styles.restore}
      />
      <Button
        label="Terms"
        variant="plain"
        isCompact
        onPress={() => navigation.navigate("Legal", { page: "terms" })}
      />
      <Button
        label="Privacy"
        variant="plain"
        isCompact
        onPress={() => navigation.navigate("Legal", { page: "privacy" })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  restore: { flexShrink: 1 },
});
