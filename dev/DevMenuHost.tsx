import { type ReactElement, type ReactNode, useState } from "react";
import { type GestureResponderEvent, StyleSheet, useWindowDimensions, View } from "react-native";

import { ThemeProvider } from "@/contexts/ThemeContext";

import DevMenu from "./DevMenu";
import type { DataSetName } from "./sampleData/dataSets";

const MIN_SIDE_BY_SIDE_WIDTH = 800;
const MENU_TOUCH_COUNT = 3;

type Props = { onRelaunch: (dataSetName?: DataSetName) => void; children: ReactNode };

/** Shows the dev menu beside the app in a wide window, and on a three-finger touch otherwise. */
export default function DevMenuHost({ onRelaunch, children }: Props): ReactElement {
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const [isOpen, setIsOpen] = useState(false);

  function handleTouchStart(event: GestureResponderEvent): void {
    if (event.nativeEvent.touches.length === MENU_TOUCH_COUNT) setIsOpen(true);
  }

  return (
    <View onTouchStart={handleTouchStart} style={styles.host}>
      <View style={styles.app}>{children}</View>
      {(isWide || isOpen) && (
        <View style={isWide ? styles.sidebar : StyleSheet.absoluteFill}>
          <ThemeProvider>
            <DevMenu
              onRelaunch={onRelaunch}
              onClose={isWide ? undefined : () => setIsOpen(false)}
            />
          </ThemeProvider>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, flexDirection: "row", backgroundColor: "#D8DDDC" },
  app: { flex: 1 },
  sidebar: { width: 360 },
});
