import { useEffect, useState } from "react";

import { MAX_SYNCHRONOUS_FIT_COUNT } from "@/constants/widgetLimits";
import type { Affirmation } from "@/domain/collection/affirmation";
import type { AffirmationFitter } from "@/domain/widgets/fitCache";
import { getConfigFitter } from "@/domain/widgets/slotSource";
import type { WidgetConfig } from "@/domain/widgets/widgetConfig";
import { filterInBatches } from "@/utils/batches";

const NO_AFFIRMATIONS: readonly Affirmation[] = [];

interface Measurement {
  affirmations: readonly Affirmation[];
  fitter: AffirmationFitter;
  fittingAffirmations: readonly Affirmation[];
}

interface FitResult {
  /** While `isMeasuring` is true, this is the previous result or empty. */
  fittingAffirmations: readonly Affirmation[];
  isMeasuring: boolean;
}

/**
 * Returns those of `affirmations` that `config` shows in full. A long list is measured between
 * frames, and must keep its identity across renders.
 */
export function useFittingAffirmations(
  affirmations: readonly Affirmation[],
  config: WidgetConfig,
): FitResult {
  const fitter = getConfigFitter(config);
  const isSynchronous = affirmations.length <= MAX_SYNCHRONOUS_FIT_COUNT;
  const [measurement, setMeasurement] = useState<Measurement | null>(null);

  useEffect(() => {
    if (isSynchronous) return;
    return filterInBatches(affirmations, fitter.canFit, (fittingAffirmations) =>
      setMeasurement({ affirmations, fitter, fittingAffirmations }),
    );
  }, [affirmations, fitter, isSynchronous]);

  if (isSynchronous) {
    return { fittingAffirmations: affirmations.filter(fitter.canFit), isMeasuring: false };
  }
  return {
    fittingAffirmations: measurement?.fittingAffirmations ?? NO_AFFIRMATIONS,
    isMeasuring: measurement?.affirmations !== affirmations || measurement.fitter !== fitter,
  };
}
