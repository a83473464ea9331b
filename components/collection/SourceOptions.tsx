import type { ReactElement } from "react";
import { View } from "react-native";

import type { IconName } from "@/components/ui/Icon";
import Row from "@/components/ui/Row";
import { useAppStore } from "@/contexts/StoreContext";
import {
  countBySource,
  getSourceKey,
  getSourceLabel,
  listSources,
  resolveSource,
  type SourceFilter,
} from "@/domain/collection/sourceFilter";
import { formatNumber } from "@/utils/text";

const ICONS: Record<SourceFilter["type"], IconName> = {
  all: "albums-outline",
  favorites: "star-outline",
  category: "pricetag-outline",
};

type Props = {
  /** Null selects no row, as for a widget that shows a pinned affirmation. */
  source: SourceFilter | null;
  onChange: (source: SourceFilter) => void;
  getDescription?: (source: SourceFilter) => string | undefined;
};

/** All, favorites and each category as one choice, with their counts. */
export default function SourceOptions({ source, onChange, getDescription }: Props): ReactElement {
  const affirmations = useAppStore((state) => state.affirmations);
  const categories = useAppStore((state) => state.categories);
  const counts = countBySource(affirmations);
  const selectedKey = source && getSourceKey(resolveSource(source, categories));
  return (
    <View role="radiogroup" aria-label="Source">
      {listSources(categories).map((option) => {
        const sourceKey = getSourceKey(option);
        return (
          <Row
            key={sourceKey}
            icon={ICONS[option.type]}
            label={getSourceLabel(option, categories)}
            description={getDescription?.(option)}
            value={formatNumber(counts.get(sourceKey) ?? 0)}
            isSelected={sourceKey === selectedKey}
            onPress={() => onChange(option)}
          />
        );
      })}
    </View>
  );
}
