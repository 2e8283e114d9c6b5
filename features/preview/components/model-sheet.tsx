import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { describeInks, deviceModels, isDemoModel } from '@/features/devices/models';
import { chooseAnyDevice, chooseModel, knownModel, useDeviceStore } from '@/features/devices/stores/device-store';
import type { DeviceModel } from '@/features/devices/types';
import { radio } from '@/features/nfc/radio';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const offered = deviceModels.filter((model) => radio.isDemo || !isDemoModel(model));

export function ModelSheet({ onTestCard, onClose }: { onTestCard(): void; onClose(): void }): ReactElement {
  const current = useDeviceStore(knownModel);
  return (
    <Sheet label="Preview for" onDismiss={onClose}>
      <View className="-mr-3 flex-row items-center justify-between">
        <Text kind="heading">Preview for</Text>
        <Button kind="plain" label="Close" onPress={onClose} />
      </View>
      <View role="radiogroup" aria-label="Model">
        {[undefined, ...offered].map((model) => (
          <ModelRow key={model?.modelId ?? 'any'} model={model} isChosen={model === current} onChosen={onClose} />
        ))}
      </View>
      <Button icon="repeat" label="Mirrored or upside down?" onPress={onTestCard} className="mt-3 bg-raised" />
    </Sheet>
  );
}

interface ModelRowProps {
  /** None is "Any device". */
  model: DeviceModel | undefined;
  isChosen: boolean;
  onChosen(): void;
}

function ModelRow({ model, isChosen, onChosen }: ModelRowProps): ReactElement {
  const name = model?.name ?? 'Any device';
  const detail = model ? `${describeInks(model)} · ${model.widthPx}×${model.heightPx}` : 'Detect on cast';
  return (
    <Pressable
      role="radio"
      aria-label={`${name}, ${detail}`}
      aria-checked={isChosen}
      onPress={() => {
        if (model) chooseModel(model);
        else chooseAnyDevice();
        onChosen();
      }}
      className="flex-row items-center gap-3 py-1.5"
    >
      <View className="flex-1">
        <Text className="font-medium">{name}</Text>
        <Text kind="caption" tone="muted">
          {detail}
        </Text>
      </View>
      {isChosen && <Icon name="check" />}
      <View className="flex-row gap-1">
        {model?.palette.map((ink) => (
          <View
            key={ink.join()}
            className="h-3.5 w-3.5 rounded-full border border-muted"
            style={{ backgroundColor: `rgb(${ink.join()})` }}
          />
        ))}
      </View>
    </Pressable>
  );
}
