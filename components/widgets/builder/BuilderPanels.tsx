import { type ComponentType, type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import SourceChooser from "@/components/widgets/SourceChooser";
import { SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";
import type { FitReport } from "@/domain/widgets/widgetMessages";
import type { WidgetKind } from "@/domain/widgets/widgetSlots";

import type { PanelProps } from "./builderOptions";
import BuilderStatus from "./BuilderStatus";
import BuilderTabBar from "./BuilderTabBar";
import GlyphPanel from "./GlyphPanel";
import LayoutPanel from "./LayoutPanel";
import LockStylePanel from "./LockStylePanel";
import PresetPanel from "./PresetPanel";
import SurfacePanel from "./SurfacePanel";
import TextPanel from "./TextPanel";

const PANELS = {
  Presets: PresetPanel,
  Surface: SurfacePanel,
  Layout: LayoutPanel,
  Style: LockStylePanel,
  Text: TextPanel,
  Glyph: GlyphPanel,
  Source: SourceChooser,
} satisfies Record<string, ComponentType<PanelProps>>;

type PanelName = keyof typeof PANELS;
type PanelNames = readonly [PanelName, ...PanelName[]];

const HOME_PANEL_NAMES: PanelNames = ["Presets", "Surface", "Layout", "Text", "Glyph", "Source"];
const LOCK_PANEL_NAMES: PanelNames = ["Style", "Text", "Glyph", "Source"];

const PANEL_NAMES: Record<WidgetKind, PanelNames> = {
  "home-small": HOME_PANEL_NAMES,
  "home-medium": HOME_PANEL_NAMES,
  "lock-small": LOCK_PANEL_NAMES,
  "lock-rect": LOCK_PANEL_NAMES,
  "lock-inline": ["Style", "Source"],
};

type Props = Omit<PanelProps, "width"> & {
  fitReport: FitReport;
  screenWidth: number;
  /** On a short screen the status scrolls with the controls instead of staying under them. */
  isStatusPinned: boolean;
};

/** Only the selected panel is mounted, so a moving slider redraws no thumbnail. */
export default function BuilderPanels({
  fitReport,
  screenWidth,
  isStatusPinned,
  ...panelProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const [chosenName, setChosenName] = useState<PanelName | null>(null);
  const names = PANEL_NAMES[panelProps.config.kind];
  const selectedName = names.find((name) => name === chosenName) ?? names[0];
  const Panel = PANELS[selectedName];
  const status = (
    <BuilderStatus
      config={panelProps.config}
      fitReport={fitReport}
      onChange={panelProps.onChange}
    />
  );
  return (
    <>
      <BuilderTabBar names={names} selectedName={selectedName} onSelect={setChosenName} />
      <KeyboardAwareScrollView
        key={selectedName}
        bottomOffset={SPACING.xl}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        <Panel {...panelProps} width={screenWidth - 2 * SPACING.screen} />
        {!isStatusPinned && status}
      </KeyboardAwareScrollView>
      {isStatusPinned && (
        <View style={[styles.footer, { borderTopColor: colors.borderColor }]}>{status}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingVertical: 14 },
  footer: {
    paddingHorizontal: SPACING.screen,
    paddingTop: 10,
    paddingBottom: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
