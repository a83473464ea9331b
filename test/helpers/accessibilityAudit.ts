import { isHiddenFromAccessibility, screen } from "@testing-library/react-native";

function isPressable({ type, props }) {
  return typeof type === "string" && Boolean(props.onClick ?? props.onPress);
}

function hasRoleAndLabel({ props }) {
  const role = props.role ?? props.accessibilityRole;
  const label = props["aria-label"] ?? props.accessibilityLabel;
  return Boolean(role && label);
}

/** Returns the prop names of each rendered pressable that lacks a role or a label. */
export function findUnlabeledPressables() {
  return screen.UNSAFE_root.findAll(isPressable)
    .filter((element) => !hasRoleAndLabel(element) && !isHiddenFromAccessibility(element))
    .map((element) => `${element.type}: ${Object.keys(element.props).join(", ")}`);
}
