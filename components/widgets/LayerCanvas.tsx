import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import type { Layer } from "@/domain/widgets/renderSpec";
import type { Size } from "@/utils/geometry";

import LayerShape from "./LayerShape";

type Props = { layers: readonly Layer[]; size: Size };

/** Fills its parent, which has the proportions of `size`, with `layers`. */
export default function LayerCanvas({ layers, size }: Props): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${size.width} ${size.height}`}
        preserveAspectRatio="none"
      >
        {layers.map((layer, index) => (
          <LayerShape key={index} layer={layer} size={size} />
        ))}
      </Svg>
    </View>
  );
}
