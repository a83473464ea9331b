import type { IconName } from "@/components/ui/Icon";
import type { TileAdjustment } from "@/domain/boards/tileAdjustments";

interface AdjustmentControl {
  name: TileAdjustment;
  label: string;
  /** A control without an icon shows its label. */
  icon?: IconName;
}

/** The rows of the Adjust sheet. Each control is also an accessibility action of a tile. */
export const ADJUSTMENT_ROWS: readonly { label: string; controls: AdjustmentControl[] }[] = [
  {
    label: "Move",
    controls: [
      { name: "moveLeft", label: "Move left", icon: "arrow-back" },
      { name: "moveUp", label: "Move up", icon: "arrow-up" },
      { name: "moveDown", label: "Move down", icon: "arrow-down" },
      { name: "moveRight", label: "Move right", icon: "arrow-forward" },
    ],
  },
  {
    label: "Size",
    controls: [
      { name: "shrink", label: "Make smaller", icon: "remove" },
      { name: "enlarge", label: "Make larger", icon: "add" },
    ],
  },
  {
    label: "Width",
    controls: [
      { name: "narrow", label: "Make narrower", icon: "remove" },
      { name: "widen", label: "Make wider", icon: "add" },
    ],
  },
  {
    label: "Rotate",
    controls: [
      { name: "straighten", label: "Straighten" },
      { name: "rotateLeft", label: "Rotate left", icon: "return-up-back" },
      { name: "rotateRight", label: "Rotate right", icon: "return-up-forward" },
    ],
  },
];
