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
  const { name, signature } = device.model;
  return (
    <View className="mb-2 rounded-xl bg-raised px-1 pt-3">
      <Text kind="label" className="px-3 text-center">
        Is the picture the right way round?
      </Text>
      <View className="flex-row flex-wrap">
        <Button kind="plain" label="Yes" onPress={() => confirmDevice(device)} className="grow" />
        <Button
          kind="plain"
          label="It is flipped or scrambled"
          onPress={() => onNo({ name, signature, unitId: device.unitId })}
          className="max-w-full grow"
        />
      </View>
    </View>
  );
}
