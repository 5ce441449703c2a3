import { AccessibilityInfo, type View } from 'react-native';

/** Takes the screen reader to a part of the page. */
export const moveFocus = (view: View): void => AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
