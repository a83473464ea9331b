import { MAX_WIDGET_TEXT_BYTES } from "@/constants/widgetLimits";
import type { Affirmation } from "@/domain/collection/affirmation";
import { exceedsUtf8Limit, getUtf8Size } from "@/utils/text";

import type { TextArea } from "./textArea";
import { canFitText, fitWidgetText, type TextFit } from "./textFitting";
import type { PoolEntry, SnapshotText } from "./widgetSnapshot";
import { normalizeWidgetText, replaceLoneSurrogates } from "./widgetText";

/** The areas of a snapshot (at most 13), and the thumbnails of one Builder tab. */
const MAX_CACHED_AREA_COUNT = 40;

export interface FittedAffirmation {
  source: SnapshotText;
  fit: TextFit;
  /** `fit` without a `displayText` that equals the text. */
  entry: Omit<PoolEntry, "textIndex">;
  /** An upper bound for the UTF-8 size of the pool entry and its text in the snapshot. */
  byteCount: number;
}

export interface AffirmationFitter {
  canFit(affirmation: Affirmation): boolean;
  fitAffirmation(affirmation: Affirmation): FittedAffirmation;
}

const fitters = new Map<string, AffirmationFitter>();

/** Records are immutable, so an edit makes a new key and only that text is measured again. */
function memoizeByRecord<Result>(
  compute: (affirmation: Affirmation) => Result,
): (affirmation: Affirmation) => Result {
  const results = new WeakMap<Affirmation, Result>();
  return function getResult(affirmation) {
    const cachedResult = results.get(affirmation);
    if (cachedResult !== undefined) return cachedResult;
    const result = compute(affirmation);
    results.set(affirmation, result);
    return result;
  };
}

const getWidgetText = memoizeByRecord(({ text }) => normalizeWidgetText(text));

function createFitter(area: TextArea): AffirmationFitter {
  return {
    canFit: memoizeByRecord(
      (affirmation) =>
        !exceedsUtf8Limit(affirmation.text, MAX_WIDGET_TEXT_BYTES) &&
        canFitText(getWidgetText(affirmation), area),
    ),
    fitAffirmation: memoizeByRecord((affirmation) => {
      const source = {
        id: replaceLoneSurrogates(affirmation.id),
        text: getWidgetText(affirmation),
      };
      const fit = fitWidgetText(source.text, area);
      const { displayText, ...layout } = fit;
      const entry = displayText === source.text ? layout : fit;
      return { source, fit, entry, byteCount: getUtf8Size(JSON.stringify({ source, entry })) };
    }),
  };
}

/** Returns the fitter of `area`, which keeps its results until the area is least recently used. */
export function getAffirmationFitter(area: TextArea): AffirmationFitter {
  const areaKey = JSON.stringify(area);
  const fitter = fitters.get(areaKey) ?? createFitter(area);
  fitters.delete(areaKey);
  fitters.set(areaKey, fitter);
  const [oldestKey = areaKey] = fitters.keys();
  if (fitters.size > MAX_CACHED_AREA_COUNT) fitters.delete(oldestKey);
  return fitter;
}
