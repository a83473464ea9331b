import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { HIGHLIGHT_COLOR } from "@/constants/cloudSkies";
import { DARK_INK } from "@/constants/colors";
import type { CloudPhrase } from "@/domain/cloud/cloudLayout";
import { getPhrasePath } from "@/domain/cloud/cloudMotion";
import { dropPhrase } from "@/domain/cloud/phraseDrop";
import type { CloudAnimation } from "@/hooks/useCloudAnimation";
import { isReadable } from "@/utils/contrast";
import type { Point, Size } from "@/utils/geometry";
import { playLightHaptic } from "@/utils/haptics";

import FloatingPhrase from "./FloatingPhrase";

type Props = {
  /** The initial layout. A different layout needs a different `key`. */
  initialPhrases: readonly CloudPhrase[];
  stageSize: Size;
  animation: CloudAnimation;
  color: string;
  onExpand: (affirmationId: string) => void;
};

/** The phrases of one cloud, with the highlight and the moves that the user makes in it. */
export default function PhraseList({
  initialPhrases,
  stageSize,
  animation,
  color,
  onExpand,
}: Props): ReactElement {
  const [phrases, setPhrases] = useState(initialPhrases);
  const [highlightedId, setHighlightedId] = useState<string | null>(null);
  const highlightedTextColor = isReadable(color, [HIGHLIGHT_COLOR]) ? color : DARK_INK;

  function handleDrop(id: string, position: Point): void {
    playLightHaptic();
    setPhrases((currentPhrases) => dropPhrase(currentPhrases, id, position, stageSize));
  }

  return (
    <Animated.View
      role="list"
      aria-label="Affirmation cloud"
      entering={FadeIn.duration(300)}
      style={StyleSheet.absoluteFill}
    >
      {phrases.map((phrase) => {
        const { id } = phrase;
        const isHighlighted = id === highlightedId;
        return (
          <FloatingPhrase
            key={id}
            phrase={phrase}
            path={getPhrasePath(phrase, phrases, stageSize)}
            stageSize={stageSize}
            animation={animation}
            color={isHighlighted ? highlightedTextColor : color}
            isHighlighted={isHighlighted}
            onHighlight={() => setHighlightedId(isHighlighted ? null : id)}
            onExpand={() => onExpand(id)}
            onDrop={(position) => handleDrop(id, position)}
          />
        );
      })}
    </Animated.View>
  );
}
