import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import CardBackground from "@/components/card/CardBackground";
import AppText from "@/components/ui/AppText";
import { RADII, SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useElementSize } from "@/hooks/useElementSize";

import MiniCard from "./MiniCard";
import { ILLUSTRATION_SIZE, type OnboardingSlide } from "./onboardingSlides";

type Props = { slide: OnboardingSlide };

export default function IntroSlide({ slide }: Props): ReactElement {
  const { isDark } = useTheme();
  const [size, handleLayout] = useElementSize();
  useAnnouncement(`${slide.title}. ${slide.message}`);
  const scale = size ? (0.9 * Math.min(size.width, size.height)) / ILLUSTRATION_SIZE : 0;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View aria-hidden onLayout={handleLayout} style={styles.illustration}>
        <Animated.View key={slide.sceneryId} entering={FadeIn.duration(280)} style={styles.scene}>
          <CardBackground background={slide.sceneryId} isShaded={isDark} />
          <View style={[styles.cards, { transform: [{ scale }] }]}>
            {slide.cards.map((card) => (
              <MiniCard key={card.color} {...card} />
            ))}
          </View>
        </Animated.View>
      </View>
      <View aria-live="polite" style={styles.text}>
        <AppText role="heading" variant="heading" isCentered>
          {slide.title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {slide.message}
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.xl, paddingHorizontal: SPACING.screen },
  illustration: { flexGrow: 1, minHeight: 180, overflow: "hidden", borderRadius: RADII.card },
  scene: { flex: 1, alignItems: "center", justifyContent: "center" },
  cards: { position: "absolute", width: ILLUSTRATION_SIZE, height: ILLUSTRATION_SIZE },
  text: { gap: SPACING.sm },
});
