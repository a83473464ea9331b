import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import BrandMark from "@/components/icons/BrandMark";
import PageLayout from "@/components/layout/PageLayout";
import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import TitleBar from "@/components/ui/TitleBar";
import { RADII, SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";

import IntroSlide from "./IntroSlide";
import { ONBOARDING_SLIDES } from "./onboardingSlides";

type Props = { onFinish: () => void };

export default function IntroSlides({ onFinish }: Props): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const [slideIndex, setSlideIndex] = useState(0);
  const slide = ONBOARDING_SLIDES[slideIndex];

  function stepSlide(offset: 1 | -1): void {
    if (slideIndex + offset === ONBOARDING_SLIDES.length) onFinish();
    else setSlideIndex(Math.max(0, slideIndex + offset));
  }

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-32, 32])
    .runOnJS(true)
    .onEnd((event) => stepSlide(event.translationX < 0 ? 1 : -1));
  const leading =
    slideIndex === 0 ? (
      <View style={styles.mark}>
        <BrandMark size={30} color={colors.primaryColor} />
      </View>
    ) : (
      <IconButton icon="arrow-back" label="Back" onPress={() => stepSlide(-1)} />
    );

  return (
    <PageLayout header={<TitleBar title="Mornleaf" leading={leading} />}>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.slide}>
          {slide && <IntroSlide slide={slide} />}
        </View>
      </GestureDetector>
      <View style={styles.footer}>
        <View
          accessible
          aria-label={`Step ${slideIndex + 1} of ${ONBOARDING_SLIDES.length}`}
          style={styles.dots}
        >
          {ONBOARDING_SLIDES.map(({ title }, index) => (
            <View
              key={title}
              style={[
                styles.dot,
                index === slideIndex
                  ? { width: 22, backgroundColor: colors.primaryColor }
                  : { backgroundColor: colors.borderColor },
              ]}
            />
          ))}
        </View>
        <Button label="Continue" onPress={() => stepSlide(1)} />
        <Button
          label="Restore from backup"
          variant="plain"
          isCompact
          onPress={() => navigation.navigate("Restore")}
        />
      </View>
    </PageLayout>
  );
}

const styles = StyleSheet.create({
  mark: { paddingLeft: SPACING.sm },
  slide: { flex: 1 },
  footer: { gap: SPACING.xs, padding: SPACING.screen, paddingBottom: SPACING.xs },
  dots: { flexDirection: "row", justifyContent: "center", gap: 6, marginBottom: SPACING.lg },
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
});
