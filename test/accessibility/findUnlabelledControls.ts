import {
  isHiddenFromAccessibility,
  screen,
} from "@testing-library/react-native";

/** The props through which a host element receives a press or a value. */
const HANDLER_NAMES = [
  "onClick",
  "onPress",
  "onLongPress",
  "onResponderRelease",
  "onValueChange",
  "onChange",
  "onAccessibilityAction",
];
const CONTROL_ROLE =
  /^(adjustable|button|checkbox|link|option|radio|slider|switch|tab)$/;
/** An icon's glyph is text too, but VoiceOver cannot read it. */
const READABLE_NAME = /[\p{L}\p{N}]/u;

function isTextInput(element) {
  return element.type === "TextInput";
}

function isControl(element) {
  return (
    isTextInput(element) ||
    element.type === "RCTSwitch" ||
    HANDLER_NAMES.some((name) => element.props[name])
  );
}

function describeControl(element) {
  const { role, accessibilityRole, accessibilityLabel } = element.props;
  const text = element
    .queryAll(({ type }) => type === "Text", { includeSelf: true })
    .flatMap(({ children }) => children)
    .filter((child) => typeof child === "string")
    .join(" ");
  return {
    type: element.type,
    role: role ?? accessibilityRole,
    label: element.props["aria-label"] ?? accessibilityLabel,
    text,
  };
}

/**
 * Describes each control within VoiceOver's reach that lacks a role or a name.
 * A text input needs only a label, because iOS supplies its role.
 */
export function findUnlabelledControls() {
  const controls = screen.container.queryAll(
    (element) => isControl(element) && !isHiddenFromAccessibility(element),
  );
  if (controls.length === 0) {
    throw new Error("The screen has no control to check");
  }
  const labelledControls = new Set([
    ...screen.queryAllByRole(CONTROL_ROLE, { name: READABLE_NAME }),
    ...screen.queryAllByLabelText(READABLE_NAME).filter(isTextInput),
  ]);
  return controls
    .filter((control) => !labelledControls.has(control))
    .map(describeControl);
}
