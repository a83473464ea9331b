import { clearCardSelection } from "@/domain/card/cardSelection";
import { type CardStyle, isSceneryId } from "@/domain/card/cardStyle";
import type { Affirmation } from "@/domain/collection/affirmation";
import {
  ALL_SOURCE,
  getSourceKey,
  parseSourceKey,
  type SourceFilter,
} from "@/domain/collection/sourceFilter";

import type { UserData } from "./backupFormat";

/** Maps each id to the id that replaces it. An id without an entry names a missing record. */
export type IdMap = ReadonlyMap<string | null, string>;

export function createIdentityMap(records: readonly { id: string }[]): Map<string | null, string> {
  return new Map(records.map(({ id }) => [id, id]));
}

export function remapCategories(
  affirmations: readonly Affirmation[],
  categoryIds: IdMap,
): Affirmation[] {
  return affirmations.map((affirmation) => {
    const categoryId = categoryIds.get(affirmation.categoryId) ?? null;
    return categoryId === affirmation.categoryId ? affirmation : { ...affirmation, categoryId };
  });
}

function remapSource(source: SourceFilter, categoryIds: IdMap): SourceFilter {
  if (source.type !== "category") return source;
  const categoryId = categoryIds.get(source.categoryId);
  return categoryId === undefined ? ALL_SOURCE : { type: "category", categoryId };
}

function remapCardSelection(cardStyle: CardStyle, affirmationIds: IdMap): CardStyle {
  if (cardStyle.selectedAffirmationId === null) return cardStyle;
  const selectedAffirmationId = affirmationIds.get(cardStyle.selectedAffirmationId);
  return selectedAffirmationId
    ? { ...cardStyle, selectedAffirmationId }
    : clearCardSelection(cardStyle);
}

/** Updates the card selection, cloud source and widget sources. A missing target is reset. */
export function remapSettings<Data extends Partial<UserData>>(
  data: Data,
  categoryIds: IdMap,
  affirmationIds: IdMap,
): Data {
  const { cardStyle, cloudSettings, widgetConfigs } = data;
  const remapped = { ...data };
  if (cardStyle) remapped.cardStyle = remapCardSelection(cardStyle, affirmationIds);
  if (cloudSettings) {
    const sourceFilter = remapSource(cloudSettings.sourceFilter, categoryIds);
    remapped.cloudSettings = { ...cloudSettings, sourceFilter };
  }
  if (widgetConfigs) {
    remapped.widgetConfigs = widgetConfigs.map((config) => ({
      ...config,
      affirmationId: affirmationIds.get(config.affirmationId) ?? null,
      rotateFrom: getSourceKey(remapSource(parseSourceKey(config.rotateFrom), categoryIds)),
    }));
  }
  return remapped;
}

/** Updates the card background and the tiles. A name without an entry in `fileNames` stays. */
export function renamePhotos<Data extends Partial<UserData>>(
  data: Data,
  fileNames: ReadonlyMap<string | null, string>,
): Data {
  const { cardStyle, visionBoards } = data;
  const renamed = { ...data };
  if (cardStyle && !isSceneryId(cardStyle.background)) {
    const background = fileNames.get(cardStyle.background) ?? cardStyle.background;
    renamed.cardStyle = { ...cardStyle, background };
  }
  if (visionBoards) {
    renamed.visionBoards = visionBoards.map((board) => ({
      ...board,
      tiles: board.tiles.map((tile) => ({
        ...tile,
        imagePath: fileNames.get(tile.imagePath) ?? tile.imagePath,
      })),
    }));
  }
  return renamed;
}
