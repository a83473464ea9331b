import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Swatch from "@/components/ui/Swatch";
import { CLOUD_SKIES, CLOUD_THEMES, type CloudTheme } from "@/constants/cloudSkies";
import { SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";
import { getDefaultTextColor } from "@/domain/cloud/cloudSky";

import Sky from "./Sky";

type Props = { theme: CloudTheme; onChange: (theme: CloudTheme) => void };

export default function ThemeChoices({ theme, onChange }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.row}>
      {CLOUD_THEMES.map((option) => (
        <Swatch
          key={option}
          label={CLOUD_SKIES[option].label}
          shape="tile"
          isSelected={option === theme}
          onPress={() => onChange(option)}
          style={styles.tile}
        >
          <Sky theme={option} maxStarCount={6} />
          <AppText
            variant="userText"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={{ color: getDefaultTextColor(option) }}
          >
            {CLOUD_SKIES[option].label}
          </AppText>
        </Swatch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.xs },
  tile: { flex: 1, height: 64 },
});
