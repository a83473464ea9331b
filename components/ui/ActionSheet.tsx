import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "./Icon";
import Row from "./Row";
import Sheet from "./Sheet";

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

type Props = {
  title: string;
  actions: readonly SheetAction[];
  /** Called before the chosen action runs. */
  onClose: () => void;
  /** Shown above the actions, to say what they apply to. */
  children?: ReactNode;
};

export default function ActionSheet({ title, actions, onClose, children }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose} closeLabel="Close">
      {children}
      <View>
        {actions.map((action) => (
          <Row
            key={action.label}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
