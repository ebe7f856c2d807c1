import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak `text`. */
export const announce = (text) => AccessibilityInfo.announceForAccessibility(text);
