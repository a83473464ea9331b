import type { ReactElement } from "react";

import Notice from "@/components/ui/Notice";
import type { CloudTheme } from "@/constants/cloudSkies";
import { MIN_TEXT_CONTRAST } from "@/constants/limits";
import { getDefaultTextColor, listSkyColors } from "@/domain/cloud/cloudSky";
import { findNearestReadableColor, getLowestContrast } from "@/utils/contrast";

type Props = { color: string; theme: CloudTheme; onChange: (color: string) => void };

/** Renders nothing while `color` is readable on every part of the sky. */
export default function ContrastWarning({ color, theme, onChange }: Props): ReactElement | null {
  const skyColors = listSkyColors(theme);
  const contrast = getLowestContrast(color, skyColors);
  if (contrast >= MIN_TEXT_CONTRAST) return null;
  const contrastLabel = (Math.floor(contrast * 10) / 10).toFixed(1);
  return (
    <Notice
      tone="warning"
      title="Hard to read on this sky"
      message={`Contrast is ${contrastLabel}:1. Aim for at least ${MIN_TEXT_CONTRAST}:1.`}
      action={{
        label: "Use nearest readable color",
        onPress: () =>
          onChange(findNearestReadableColor(color, skyColors) ?? getDefaultTextColor(theme)),
      }}
    />
  );
}
