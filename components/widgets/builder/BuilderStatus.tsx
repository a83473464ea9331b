import type { ReactElement } from "react";

import Notice from "@/components/ui/Notice";
import { MIN_TEXT_CONTRAST } from "@/constants/limits";
import { getReadability } from "@/domain/widgets/readability";
import type { WidgetConfig, WidgetConfigChanges } from "@/domain/widgets/widgetConfig";
import type { FitReport } from "@/domain/widgets/widgetMessages";
import { isHomeKind } from "@/domain/widgets/widgetSlots";

const READABILITY_MESSAGES = {
  readable: "Easy to read.",
  scrim: "The colors are softened so the text is easy to read.",
};

type Props = {
  config: WidgetConfig;
  fitReport: FitReport;
  onChange: (changes: WidgetConfigChanges) => void;
};

/** Says whether the text can be read, and how many of the source's affirmations fit. */
export default function BuilderStatus({ config, fitReport, onChange }: Props): ReactElement {
  const { message, isComplete } = fitReport;
  const tone = isComplete ? "success" : "info";
  if (!isHomeKind(config.kind)) return <Notice tone={tone} message={message} />;

  const readability = getReadability(config);
  if (readability.status !== "unreadable") {
    return (
      <Notice tone={tone} message={`${READABILITY_MESSAGES[readability.status]} ${message}`} />
    );
  }
  const contrastRatio = Math.floor(readability.contrastRatio * 10) / 10;
  return (
    <Notice
      tone="warning"
      message={`This text is hard to read. Its contrast is ${contrastRatio}:1 and needs to be ${MIN_TEXT_CONTRAST}:1.`}
      action={{
        label: "Make it readable",
        onPress: () => onChange({ textColor: readability.correctedColor }),
      }}
    />
  );
}
