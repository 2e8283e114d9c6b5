import { AccessibilityInfo } from 'react-native';

/** It is queued, since VoiceOver would cut each brief state short with the next. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
