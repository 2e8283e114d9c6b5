import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface QuestionSheetProps {
  title: string;
  detail: string;
  action: string;
  isDestructive?: boolean;
  onAction(): void;
  onClose(): void;
}

export function QuestionSheet({
  title,
  detail,
  action,
  isDestructive,
  onAction,
  onClose,
}: QuestionSheetProps): ReactElement {
  return (
    <Sheet label={title} onDismiss={onClose}>
      <View className="gap-2">
        <Text kind="heading">{title}</Text>
        <Text tone="muted" className="mb-4">
          {detail}
        </Text>
        <Button
          kind={isDestructive ? 'danger' : 'primary'}
          label={action}
          onPress={() => {
            onClose();
            onAction();
          }}
        />
        <Button kind="plain" label="Cancel" onPress={onClose} />
      </View>
    </Sheet>
  );
}
