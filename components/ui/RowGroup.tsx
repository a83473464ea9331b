import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";

type Props = { children: ReactNode };

/** A rounded panel on a grouped page, with a hairline between its rows. */
export default function RowGroup({ children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.group, { backgroundColor: colors.raisedBackground }]}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={index}
          style={index > 0 && [styles.separated, { borderTopColor: colors.borderColor }]}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: SPACING.lg, borderRadius: RADII.group },
  separated: { borderTopWidth: StyleSheet.hairlineWidth },
});
