import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import AppText from "@/components/ui/AppText";
import IconButton from "@/components/ui/IconButton";
import { SIZES, SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE, MAX_FONT_SCALE } from "@/constants/typography";
import { useServices } from "@/contexts/ServicesContext";
import { layOutCloud } from "@/domain/cloud/cloudLayout";
import { selectPage, shuffleItems } from "@/domain/cloud/cloudOrder";
import type { CloudSettings } from "@/domain/cloud/cloudSettings";
import { getDefaultTextColor } from "@/domain/cloud/cloudSky";
import type { Affirmation } from "@/domain/collection/affirmation";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { CloudAnimation } from "@/hooks/useCloudAnimation";
import { useElementSize } from "@/hooks/useElementSize";
import { formatCount, formatNumber } from "@/utils/text";

import PhraseList from "./PhraseList";

type Props = {
  /** Read on mount, so that a favorite toggled on the expanded card rearranges nothing. */
  initialAffirmations: readonly Affirmation[];
  settings: CloudSettings;
  animation: CloudAnimation;
  onExpand: (affirmationId: string) => void;
};

/** The stage and its footer. Shuffle continues through one fixed order, so nothing is skipped. */
export default function CloudScene({
  initialAffirmations,
  settings,
  animation,
  onExpand,
}: Props): ReactElement {
  const { clock } = useServices();
  const [seed] = useState(() => clock.getNow().getTime());
  const [affirmations] = useState(() => shuffleItems(initialAffirmations, seed));
  const [startIndex, setStartIndex] = useState(0);
  const [stageSize, handleStageLayout] = useElementSize();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  const page = selectPage(affirmations, startIndex);
  const phrases = stageSize
    ? layOutCloud(page, { stageSize, fontScale, seed: seed + startIndex })
    : [];
  const hasMore = phrases.length < affirmations.length;
  const countLabel = hasMore
    ? `${phrases.length} of ${formatNumber(affirmations.length)} · shuffle for more`
    : formatCount(affirmations.length, "affirmation");
  useAnnouncement(startIndex > 0 ? countLabel : null);
  const textProps = {
    maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE,
    style: { color: getDefaultTextColor(settings.theme) },
  };
  return (
    <>
      <View onLayout={handleStageLayout} style={styles.stage}>
        {stageSize && (
          <PhraseList
            key={[startIndex, stageSize.width, stageSize.height, fontScale].join()}
            initialPhrases={phrases}
            stageSize={stageSize}
            animation={animation}
            color={settings.color}
            onExpand={onExpand}
          />
        )}
      </View>
      <View style={styles.footer}>
        <View style={styles.captions}>
          <AppText {...textProps} aria-live="polite" variant="captionStrong" numberOfLines={1}>
            {stageSize ? countLabel : " "}
          </AppText>
          <AppText {...textProps} aria-hidden variant="caption">
            Tap to highlight · hold to open · drag to move
          </AppText>
        </View>
        {affirmations.length > 1 && (
          <IconButton
            icon="shuffle"
            label="Shuffle"
            variant="raised"
            onPress={() => setStartIndex(startIndex + (hasMore ? phrases.length : 1))}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: SIZES.header,
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  captions: { flex: 1, gap: 2 },
});
