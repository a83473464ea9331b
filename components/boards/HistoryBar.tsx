import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import IconButton from "@/components/ui/IconButton";
import { SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";

type Props = {
  boardId: string;
  /** Shown after the Undo and Redo buttons. */
  children: ReactNode;
};

export default function HistoryBar({ boardId, children }: Props): ReactElement {
  const history = useAppStore((state) => state.boardHistories[boardId]);
  const stepBoardHistory = useAppStore((state) => state.stepBoardHistory);
  return (
    <View style={styles.bar}>
      <IconButton
        icon="arrow-undo-outline"
        label="Undo"
        variant="raised"
        isDisabled={!history?.undo.length}
        onPress={() => stepBoardHistory(boardId, "undo")}
      />
      <IconButton
        icon="arrow-redo-outline"
        label="Redo"
        variant="raised"
        isDisabled={!history?.redo.length}
        onPress={() => stepBoardHistory(boardId, "redo")}
      />
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
  },
  trailing: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACING.sm,
  },
});
