import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { notify } from '@/services/notify';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { deleteRecord } from '../stores/recents-store';
import type { CastRecord } from '../types';
import { describeRecord, RecordThumb } from './record-parts';

export function RecordRow({ record, onOpen }: { record: CastRecord; onOpen(record: CastRecord): void }): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  // A browser still clicks the row at the end of a drag.
  const isSwiping = useRef(false);
  const { model, date } = describeRecord(record);

  function remove(): void {
    deleteRecord(record).then(
      (canUndo) => (canUndo ? notify.clear() : notify.success('Cast deleted for good, since storage is full')),
      () => {
        swipeable.current?.close();
        notify.problem('The cast was not deleted. Try again.');
      },
    );
  }

  return (
    <Swipeable
      ref={swipeable}
      testID="record-row"
      containerStyle={{ borderRadius: 12 }}
      rightThreshold={80}
      renderRightActions={DeleteBackdrop}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      // It deletes as the finger lifts, since the slide that follows never ends if the owner goes back.
      onSwipeableWillOpen={remove}
    >
      <View className="flex-row items-center bg-card pr-1">
        <Pressable
          aria-label={`Cast to ${model}, ${date}`}
          onPress={() => isSwiping.current || onOpen(record)}
          className="flex-1 flex-row items-center gap-3 p-2"
        >
          <View className="pointer-events-none h-20 w-20 items-center justify-center">
            <RecordThumb record={record} bounds={{ width: 70, height: 70 }} />
          </View>
          <View className="flex-1">
            <Text className="font-medium">{model}</Text>
            <Text kind="note" tone="muted">
              {date}
            </Text>
          </View>
        </Pressable>
        <Button
          kind="plain"
          icon="trash-2"
          iconOnly
          label={`Delete the cast of ${date}`}
          onPress={() => isSwiping.current || remove()}
        />
      </View>
    </Swipeable>
  );
}

function DeleteBackdrop(): ReactElement {
  return (
    <View className="flex-1 items-end justify-center bg-danger pr-6">
      <Icon name="trash-2" tone="inverse" />
    </View>
  );
}
