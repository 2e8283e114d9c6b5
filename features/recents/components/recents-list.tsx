import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QuestionSheet } from '@/components/ui/question-sheet';
import { COLUMN_LIST } from '@/constants/layout';
import { notify } from '@/services/notify';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { clearRecords, useRecentsStore } from '../stores/recents-store';
import type { CastRecord } from '../types';
import { RecordRow } from './record-row';

export function RecentsList({ onOpen, onBack }: { onOpen(record: CastRecord): void; onBack(): void }): ReactElement {
  const records = useRecentsStore((store) => store.records);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Screen
      title="Recent casts"
      onBack={onBack}
      action={records.length > 0 && <Button label="Clear all" onPress={() => setIsAsking(true)} />}
      sheet={
        isAsking && (
          <QuestionSheet
            title="Clear all recent casts?"
            detail="Their pictures are removed from the app. Your album and your device's screen stay as they are."
            action="Delete all"
            isDestructive
            onAction={() => clearRecords().catch(() => notify.problem('The casts were not cleared. Try again.'))}
            onClose={() => setIsAsking(false)}
          />
        )
      }
    >
      <FlatList
        data={records}
        keyExtractor={(record) => record.id}
        windowSize={5}
        contentContainerStyle={COLUMN_LIST}
        ListEmptyComponent={<EmptyState icon="clock" message="Nothing cast yet" />}
        renderItem={({ item }) => <RecordRow record={item} onOpen={onOpen} />}
      />
    </Screen>
  );
}
