import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say this once it has finished what it is saying. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
