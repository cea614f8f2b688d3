import type { ViewProps, ViewStyle } from 'react-native';

/** With a mouse, dragging selects text, so a message's menu has a button and a right-click instead. */
export const HAS_MOUSE: boolean = false;

/** Leaves long presses and sideways swipes to the app. */
export const FOR_TOUCH: ViewStyle = {};

export function mouseProps(_showMenu: () => void, _setIsHovered: (isHovered: boolean) => void): ViewProps {
  return {};
}
