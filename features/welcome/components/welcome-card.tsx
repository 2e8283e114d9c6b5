import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function WelcomeCard({ onDeviceGuide }: { onDeviceGuide(): void }): ReactElement {
  return (
    <View className="items-start gap-2 rounded-xl bg-card p-4">
      <Text className="font-medium">Put a picture on your e-ink case or display</Text>
      <Text kind="note" tone="muted">
        Choose a picture and tap Cast Now. Then hold the phone against the device, and keep still for about 25 seconds.
      </Text>
      <Button icon="help-circle" label="Will my device work?" onPress={onDeviceGuide} className="bg-raised" />
    </View>
  );
}
