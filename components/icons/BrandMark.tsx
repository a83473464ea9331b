import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { MARK_PATH, MARK_STROKE_WIDTH, MARK_VIEW_BOX_SIZE } from "@/constants/brandMark";

type Props = { size: number; color: string };

export default function BrandMark({ size, color }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${MARK_VIEW_BOX_SIZE} ${MARK_VIEW_BOX_SIZE}`}>
        <Path
          d={MARK_PATH}
          fill="none"
          stroke={color}
          strokeWidth={MARK_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
