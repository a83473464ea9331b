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

/** Such a string is an error on a phone, but not in a browser or in the test renderer. */
export function findStringsOutsideText(node = screen.toJSON()) {
  if (typeof node === "string") return [node];
  if (node === null || node.type === "Text") return [];
  const children = Array.isArray(node) ? node : (node.children ?? []);
  return children.flatMap((child) => findStringsOutsideText(child));
}
