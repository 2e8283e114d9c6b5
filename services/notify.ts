import Toast from 'react-native-toast-message';
import { announce } from './announce';

export const UNDO_MS = 6000;

interface Message {
  type: 'success' | 'error';
  text: string;
  ms: number;
  undo?(): void;
}

/** How many screens can show a message. At start-up none can. */
let hosts = 0;
let unshown: Message | null = null;
/** Other messages are about the screen that raised them, and end with it. */
let offer: { message: Message; until: number } | null = null;

function display({ type, text, ms, undo }: Message): void {
  Toast.show({ type, text1: text, visibilityTime: ms, props: { undo } });
}

function show(message: Message): void {
  offer = message.undo ? { message, until: Date.now() + message.ms } : null;
  if (hosts === 0) {
    unshown = { ...message, text: [unshown?.text, message.text].filter(Boolean).join(' ') };
    return;
  }
  display(message);
  announce(message.text);
}

/** For as long as a screen shows messages. It first gets whatever is owed. */
export function hostMessages(): () => void {
  hosts += 1;
  const owed = unshown;
  unshown = null;
  if (owed) show(owed);
  else if (offer && offer.until > Date.now()) display({ ...offer.message, ms: offer.until - Date.now() });
  return () => void (hosts -= 1);
}

function clear(): void {
  offer = null;
  Toast.hide();
}

export const notify = {
  success: (text: string): void => show({ type: 'success', text, ms: 2500 }),
  problem: (text: string): void => show({ type: 'error', text, ms: 6000 }),
  undoable: (text: string, undo: () => void): void =>
    show({
      type: 'success',
      text,
      ms: UNDO_MS,
      undo() {
        clear();
        undo();
      },
    }),
  clear,
};
