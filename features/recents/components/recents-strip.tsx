import { Button } from '@/components/ui/button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { SIDE_MARGIN } from '@/constants/layout';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useRecentsStore } from '../stores/recents-store';
import type { CastRecord } from '../types';
import { describeRecord, RecordThumb } from './record-parts';

const STRIP_LENGTH = 12;

export function RecentsStrip({
  onOpen,
  onSeeAll,
}: {
  onOpen(record: CastRecord): void;
  onSeeAll(): void;
}): ReactElement {
  const records = useRecentsStore((store) => store.records);
  const pictures = records.filter(
    (record) => record === records.find(({ imagePath }) => imagePath === record.imagePath),
  );
  return (
    <View>
      <View className="-mr-3 min-h-11 flex-row items-center justify-between">
        <Text kind="heading" className="shrink">
          Recent casts
        </Text>
        {records.length > 0 && <Button kind="plain" label="See all" onPress={onSeeAll} />}
      </View>
      <FlatList
        horizontal
        data={pictures.slice(0, STRIP_LENGTH)}
        keyExtractor={(record) => record.id}
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -SIDE_MARGIN }}
        contentContainerStyle={{ gap: 8, paddingHorizontal: SIDE_MARGIN }}
        ListEmptyComponent={
          <Text kind="note" tone="muted">
            Nothing cast yet
          </Text>
        }
        renderItem={({ item }) => {
          const { model, date } = describeRecord(item);
          return (
            <Pressable
              aria-label={`Cast to ${model}, ${date}`}
              onPress={() => onOpen(item)}
              className="justify-center rounded-xl bg-card p-1"
            >
              <RecordThumb record={item} bounds={{ width: 160, height: 84 }} />
            </Pressable>
          );
        }}
      />
    </View>
  );
}
