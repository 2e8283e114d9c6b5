import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

function show(type: 'success' | 'error', text: string, visibilityTime: number): void {
  Toast.show({ type, text1: text, visibilityTime });
  AccessibilityInfo.announceForAccessibility(text);
}

export const notify = {
  success: (text: string): void => show('success', text, 2500),
  problem: (text: string): void => show('error', text, 6000),
};
