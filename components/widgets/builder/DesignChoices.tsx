import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import LabeledSection from "@/components/ui/LabeledSection";
import { SPACING } from "@/constants/spacing";
import { isSameDesign, type WidgetDesign } from "@/domain/widgets/widgetDesign";

import type { PanelProps } from "./builderOptions";
import DesignThumbnail, { THUMBNAIL_GAP } from "./DesignThumbnail";

interface DesignChoice {
  id: string;
  name: string;
  /** The fields that the choice sets. */
  design: Partial<WidgetDesign>;
  /** Shown over the top right corner. */
  action?: ReactNode;
}

type Props = PanelProps & { label: string; choices: readonly DesignChoice[] };

/** A grid of thumbnails, each of `config` with one of `choices` applied. */
export default function DesignChoices({
  label,
  choices,
  config,
  affirmation,
  width,
  onChange,
}: Props): ReactElement {
  return (
    <LabeledSection label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {choices.map(({ id, name, design, action }) => (
          <DesignThumbnail
            key={id}
            label={name}
            design={{ ...config, ...design }}
            kind={config.kind}
            affirmation={affirmation}
            gridWidth={width}
            isSelected={isSameDesign({ ...config, ...design }, config)}
            onPress={() => onChange(design)}
            action={action}
          />
        ))}
      </View>
    </LabeledSection>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: THUMBNAIL_GAP,
    rowGap: SPACING.sm,
    marginHorizontal: -SPACING.xs,
  },
});
