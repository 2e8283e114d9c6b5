import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function LayoutQuestion({ onYes, onNo }: { onYes(): void; onNo(): void }): ReactElement {
  return (
    <View className="mt-1 flex-row flex-wrap items-center justify-end rounded-xl bg-raised pl-4 pr-1">
      <Text kind="label" className="shrink grow py-2">
        Does it look right?
      </Text>
      <View className="flex-row">
        <Button kind="plain" label="Yes" onPress={onYes} />
        <Button kind="plain" label="No" onPress={onNo} />
      </View>
    </View>
  );
}
