import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { Message } from '@/components/ui/toasts';
import { announce } from '@/services/announce';
import { notify } from '@/services/notify';
import { useEffect, type ReactElement } from 'react';
import { undoDeletions, useRecentsStore } from '../stores/recents-store';

/** It is not a toast: the next message would replace it, and a toast's swipe cancels a tap that slips. */
export function UndoOffer(): ReactElement | null {
  const count = useRecentsStore((store) => store.undoable.length);
  const text = count === 1 ? 'Cast deleted' : `${count} casts deleted`;
  useEffect(() => void (count > 0 && announce(text)), [count, text]);
  if (count === 0) return null;

  const undo = () => undoDeletions().then(notify.clear, () => notify.problem('Undo did not work. Try again.'));
  return (
    <Message icon="check-circle" text={text}>
      <Pressable aria-label="Undo" onPress={undo} className="-mr-2 justify-center px-2">
        <Text kind="label" tone="inverse" className="font-bold underline">
          Undo
        </Text>
      </Pressable>
    </Message>
  );
}
