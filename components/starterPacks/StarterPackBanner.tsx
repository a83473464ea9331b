import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import GradientFill from "@/components/ui/GradientFill";
import Icon from "@/components/ui/Icon";
import { DARK_INK } from "@/constants/colors";
import { RADII, SPACING } from "@/constants/spacing";
import { STARTER_PACK_ART } from "@/constants/starterPackArt";
import type { StarterPack } from "@/domain/starterPacks/starterPack";

type Props = { pack: StarterPack; caption?: string };

export default function StarterPackBanner({ pack, caption }: Props): ReactElement {
  const { icon, colors } = STARTER_PACK_ART[pack.id];
  return (
    <View style={styles.banner}>
      <GradientFill colors={colors} direction="diagonal" />
      <View style={styles.text}>
        <AppText variant="heading" style={styles.ink}>
          {pack.title}
        </AppText>
        <AppText variant="detail" style={styles.ink}>
          {pack.description}
        </AppText>
        {caption ? (
          <AppText variant="captionStrong" style={[styles.ink, styles.caption]}>
            {caption}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.badge, { backgroundColor: colors[0] }]}>
        <Icon name={icon} size={28} customColor={DARK_INK} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    overflow: "hidden",
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.group,
  },
  text: { flex: 1 },
  ink: { color: DARK_INK },
  caption: { marginTop: SPACING.sm },
  badge: {
    alignItems: "center",
    justifyContent: "center",
    width: 56,
    height: 56,
    borderRadius: RADII.pill,
  },
});
