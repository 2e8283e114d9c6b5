import Toast from 'react-native-toast-message';
import { announce } from './announce';

const SHOWN_MS = { success: 2500, error: 6000 };

type Kind = keyof typeof SHOWN_MS;

/** This many screens can show a message. At start-up none can. */
let hosts = 0;
let unshown: { type: Kind; text: string } | null = null;

function show(type: Kind, text: string): void {
  if (hosts === 0) {
    unshown = { type, text: [unshown?.text, text].filter(Boolean).join(' ') };
    return;
  }
  Toast.show({ type, text1: text, visibilityTime: SHOWN_MS[type] });
  announce(text);
}

/** A screen calls this while it can show messages. It first gets any that came earlier. */
export function hostMessages(): () => void {
  hosts += 1;
  if (unshown) show(unshown.type, unshown.text);
  unshown = null;
  return () => void (hosts -= 1);
}

export const notify = {
  success: (text: string): void => show('success', text),
  problem: (text: string): void => show('error', text),
  clear: (): void => Toast.hide(),
};
