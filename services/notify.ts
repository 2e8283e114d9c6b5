import Toast from 'react-native-toast-message';
import { announce } from './announce';

function show(type: 'success' | 'error', text: string, visibilityTime: number): void {
  Toast.show({ type, text1: text, visibilityTime });
  announce(text);
}

export const notify = {
  success: (text: string): void => show('success', text, 2500),
  problem: (text: string): void => show('error', text, 6000),
  clear: (): void => Toast.hide(),
};
