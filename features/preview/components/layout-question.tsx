import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { confirmDevice, isInDoubt, useDeviceStore } from '@/features/devices/stores/device-store';
import type { Device, WantedDevice } from '@/features/devices/types';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface LayoutQuestionProps {
  device: Device;
  onNo(device: WantedDevice): void;
}

export function LayoutQuestion({ device, onNo }: LayoutQuestionProps): ReactElement | null {
  if (!useDeviceStore((settings) => isInDoubt(settings, device))) return null;
  return (
    <View className="mt-1 flex-row flex-wrap items-center justify-end rounded-xl bg-raised pl-4 pr-1">
      <Text kind="label" className="shrink grow py-2">
        Does it look right?
      </Text>
      <View className="flex-row">
        <Button kind="plain" label="Yes" onPress={() => confirmDevice(device)} />
        <Button
          kind="plain"
          label="No"
          onPress={() => onNo({ reports: device.model.reports, unitId: device.unitId })}
        />
      </View>
    </View>
  );
}
