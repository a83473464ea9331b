export type IllustrationName =
  "holdHome" | "holdLock" | "editMenu" | "gallery" | "placedHome" | "lockArea" | "placedLock";

export interface GuideStep {
  title: string;
  description: string;
  illustration: IllustrationName;
}

export const GUIDE_STEPS = {
  iosHome: [
    {
      title: "Touch and hold",
      description: "Press an empty spot on your Home Screen until the apps jiggle.",
      illustration: "holdHome",
    },
    {
      title: "Tap Edit, then Add Widget",
      description: "It’s in the top corner. On iOS 17, tap the + button.",
      illustration: "editMenu",
    },
    {
      title: "Find Mornleaf",
      description: "Search for it, then swipe to choose Small or Medium.",
      illustration: "gallery",
    },
    {
      title: "Add it",
      description: "Tap Add Widget, drag it where you like, and tap Done.",
      illustration: "placedHome",
    },
  ],
  iosLock: [
    {
      title: "Touch and hold",
      description: "Press your Lock Screen, tap Customize, and choose Lock Screen.",
      illustration: "holdLock",
    },
    {
      title: "Tap a widget area",
      description: "Use the one under the clock. For Inline, tap the date above it.",
      illustration: "lockArea",
    },
    {
      title: "Find Mornleaf",
      description: "Each slot is its own widget, so each can show different words.",
      illustration: "gallery",
    },
    {
      title: "Add your slots",
      description: "Tap up to four small ones, or Rectangular, then tap Done.",
      illustration: "placedLock",
    },
  ],
  android: [
    {
      title: "Touch and hold",
      description: "Press an empty spot on your Home Screen.",
      illustration: "holdHome",
    },
    {
      title: "Tap Widgets",
      description: "It’s in the menu that appears.",
      illustration: "editMenu",
    },
    {
      title: "Find Mornleaf",
      description: "Search for it, then touch and hold Small or Medium.",
      illustration: "gallery",
    },
    {
      title: "Drag it into place",
      description: "Later, touch and hold the widget to resize it.",
      illustration: "placedHome",
    },
  ],
} satisfies Record<string, GuideStep[]>;
