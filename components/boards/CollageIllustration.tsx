import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import Scenery from "@/components/card/Scenery";
import { SCENERIES } from "@/constants/cardAppearance";
import { SHADOWS, WHITE } from "@/constants/colors";

type Props = { width: number };

/** Two overlapping prints, for the empty states. */
export default function CollageIllustration({ width }: Props): ReactElement {
  const printStyle = [styles.print, { padding: width * 0.03 }];
  return (
    <View aria-hidden style={{ width, height: width * 0.86 }}>
      <View style={[printStyle, styles.backPrint]}>
        <View style={styles.picture}>
          <Scenery drawing={SCENERIES.dawn} />
        </View>
      </View>
      <View style={[printStyle, styles.frontPrint]}>
        <View style={styles.picture}>
          <Scenery drawing={SCENERIES.rose} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  print: { position: "absolute", backgroundColor: WHITE, boxShadow: SHADOWS.control },
  backPrint: { left: 0, top: 0, width: "62%", height: "82%", transform: [{ rotate: "-6deg" }] },
  frontPrint: { right: 0, bottom: 0, width: "52%", height: "62%", transform: [{ rotate: "7deg" }] },
  picture: { flex: 1 },
});
