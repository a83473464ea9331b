import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import ColorPicker from "@/components/ui/ColorPicker";
import IconButton from "@/components/ui/IconButton";
import LabeledSection from "@/components/ui/LabeledSection";
import Touchable from "@/components/ui/Touchable";
import { RADII, SIZES, SPACING } from "@/constants/spacing";
import { MAX_WIDGET_COLOR_COUNT } from "@/constants/widgetLimits";
import { useTheme } from "@/contexts/ThemeContext";
import { appendColor, removeColor, replaceColor } from "@/domain/widgets/designChanges";
import type { WidgetDesign } from "@/domain/widgets/widgetDesign";

type Props = {
  design: WidgetDesign;
  /** The color whose picker is open, or null. */
  editedIndex: number | null;
  onEdit: (colorIndex: number | null) => void;
  onChange: (changes: Partial<WidgetDesign>) => void;
};

/** One well for each color of the surface. A press on a well opens the picker under it. */
export default function SurfaceColorEditor({
  design,
  editedIndex,
  onEdit,
  onChange,
}: Props): ReactElement {
  const { colors: themeColors } = useTheme();
  const isSolid = design.surface === "solid";
  const colors = isSolid ? design.colors.slice(0, 1) : design.colors;
  const editedColor = editedIndex === null ? undefined : colors[editedIndex];

  function addColor(): void {
    onEdit(colors.length);
    onChange(appendColor(design));
  }

  function deleteColor(colorIndex: number): void {
    onEdit(null);
    onChange(removeColor(design, colorIndex));
  }

  const wells = (
    <View style={styles.wells}>
      {colors.map((color, index) => (
        <Touchable
          key={index}
          label={`Color ${index + 1}, ${color}`}
          aria-expanded={index === editedIndex}
          onPress={() => onEdit(index === editedIndex ? null : index)}
          style={[
            styles.well,
            { backgroundColor: themeColors.controlBackground },
            index === editedIndex && { borderColor: themeColors.primaryColor },
          ]}
        >
          <View
            style={[styles.dot, { backgroundColor: color, borderColor: themeColors.borderColor }]}
          />
          <AppText variant="captionStrong" numberOfLines={1}>
            {color}
          </AppText>
        </Touchable>
      ))}
      {!isSolid && colors.length < MAX_WIDGET_COLOR_COUNT && (
        <IconButton icon="add" label="Add a color" variant="filled" onPress={addColor} />
      )}
    </View>
  );
  if (editedIndex === null || !editedColor) {
    return <LabeledSection label={isSolid ? "Color" : "Colors"}>{wells}</LabeledSection>;
  }
  return (
    <View style={styles.editor}>
      <View style={styles.actions}>
        <Button label="Done" variant="plain" isCompact onPress={() => onEdit(null)} />
        {colors.length > 1 && (
          <Button
            label="Remove color"
            icon="trash-outline"
            variant="quiet"
            isCompact
            onPress={() => deleteColor(editedIndex)}
          />
        )}
      </View>
      {wells}
      <ColorPicker
        key={editedIndex}
        color={editedColor}
        onChange={(color) => onChange(replaceColor(design, editedIndex, color))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  wells: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  well: {
    flexDirection: "row",
    flexGrow: 1,
    alignItems: "center",
    gap: 6,
    minHeight: SIZES.searchBar,
    paddingHorizontal: 7,
    borderWidth: 1.5,
    borderColor: "transparent",
    borderRadius: RADII.control,
  },
  editor: { gap: SPACING.sm, marginTop: -SPACING.md },
  actions: {
    flexDirection: "row-reverse",
    justifyContent: "space-between",
    marginHorizontal: -SPACING.sm,
    marginBottom: -SPACING.sm,
  },
  dot: { width: 22, height: 22, borderWidth: StyleSheet.hairlineWidth, borderRadius: RADII.pill },
});
