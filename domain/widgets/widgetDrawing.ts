import type { Affirmation } from "@/domain/collection/affirmation";

import { getAffirmationFitter } from "./fitCache";
import type { RenderSpec, TextBlock } from "./renderSpec";
import { compileWidget } from "./specCompiler";
import type { TextArea } from "./textArea";
import { fitWidgetText, toTextBlock } from "./textFitting";
import type { WidgetDesign } from "./widgetDesign";
import type { WidgetKind } from "./widgetSlots";
import { EMPTY_WIDGET_MESSAGE } from "./widgetSnapshot";

const PLACEHOLDER_MAX_FONT_SIZE = 17;
const PLACEHOLDER_MIN_FONT_SIZE = 7;

export interface WidgetDrawing {
  spec: RenderSpec;
  textBlock: TextBlock;
}

/** Fits a message of the app's own, which shrinks as far as it must so that it is never cut. */
export function fitPlaceholder(message: string, textArea: TextArea): TextBlock {
  const maxFontSize = Math.min(textArea.maxFontSize, PLACEHOLDER_MAX_FONT_SIZE);
  return toTextBlock(
    fitWidgetText(message, {
      ...textArea,
      maxFontSize,
      fallbackFontSize: PLACEHOLDER_MIN_FONT_SIZE,
      textTransform: undefined,
    }),
  );
}

/** Draws a text of the app's own, which is in no collection. */
export function createSampleDrawing(
  design: WidgetDesign,
  kind: WidgetKind,
  text: string,
): WidgetDrawing {
  const { spec, textArea } = compileWidget(design, kind);
  return { spec, textBlock: toTextBlock(fitWidgetText(text, textArea)) };
}

/** Returns what the snapshot would hold for `affirmation`, or for the empty message without one. */
export function createWidgetDrawing(
  design: WidgetDesign,
  kind: WidgetKind,
  affirmation: Affirmation | undefined,
): WidgetDrawing {
  const { spec, textArea } = compileWidget(design, kind);
  const textBlock = affirmation
    ? toTextBlock(getAffirmationFitter(textArea).fitAffirmation(affirmation).fit)
    : fitPlaceholder(EMPTY_WIDGET_MESSAGE, textArea);
  return { spec, textBlock };
}
