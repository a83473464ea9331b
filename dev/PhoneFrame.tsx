import type { ReactElement, ReactNode } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { SafeAreaInsetsContext, SafeAreaProvider } from "react-native-safe-area-context";

const NOTCHED_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 24, bottom: 0, left: 0, right: 0 };
const MIN_NOTCHED_HEIGHT = 700;

type Props = { children: ReactNode };

/** Provides safe-area insets: the device's own, or in a browser those of a phone of that height. */
export default function PhoneFrame({ children }: Props): ReactElement {
  const { height } = useWindowDimensions();
  if (Platform.OS !== "web") return <SafeAreaProvider>{children}</SafeAreaProvider>;
  return (
    <View style={styles.frame}>
      <SafeAreaProvider>
        <SafeAreaInsetsContext
          value={height < MIN_NOTCHED_HEIGHT ? SMALL_PHONE_INSETS : NOTCHED_INSETS}
        >
          {children}
        </SafeAreaInsetsContext>
      </SafeAreaProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignSelf: "center", width: "100%", maxWidth: 430, overflow: "hidden" },
});
