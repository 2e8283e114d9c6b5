import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { QuestionSheet } from '@/components/ui/question-sheet';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { InkDots } from '@/features/devices/components/ink-dots';
import { describeInks } from '@/features/devices/inks';
import { isDemoModel } from '@/features/devices/models';
import { modelsOf } from '@/features/devices/settings';
import { chooseModel, forgetPanel, useDeviceStore } from '@/features/devices/stores/device-store';
import type { DeviceModel, WantedDevice } from '@/features/devices/types';
import { radio } from '@/features/nfc/radio';
import { useCanCast } from '@/features/nfc/stores/nfc-status-store';
import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useNamedModel } from '../hooks/use-named-model';

interface ModelSheetProps {
  /** With no device, the set-up is for whichever answers. */
  onSetUp(device?: WantedDevice): void;
  onClose(): void;
}

export function ModelSheet({ onSetUp, onClose }: ModelSheetProps): ReactElement {
  const settings = useDeviceStore();
  const offered = modelsOf(settings).filter((model) => radio.isDemo || !isDemoModel(model));
  const current = useNamedModel();
  const canCast = useCanCast();
  // The model in use comes first, so that its test card needs no scrolling.
  const rows = [...new Set([current, ...(canCast ? [undefined] : []), ...offered])];
  const [unwanted, setUnwanted] = useState<DeviceModel | null>(null);

  function setUp(device?: WantedDevice): void {
    onClose();
    onSetUp(device);
  }

  if (unwanted) {
    const count = settings.units.filter(
      ({ modelId, unitId }) => modelId === unwanted.modelId && unitId !== null,
    ).length;
    const lost = count > 1 ? `all ${count} of your devices of this kind` : 'your 1 device of this kind';
    return (
      <QuestionSheet
        title={`Forget ${unwanted.name}?`}
        detail={`The app forgets the set-up of ${lost}. Your recent casts stay.`}
        action="Forget"
        isDestructive
        onAction={() => forgetPanel(unwanted)}
        onClose={() => setUnwanted(null)}
      />
    );
  }
  return (
    <Sheet label="Preview for" onDismiss={onClose}>
      <View className="-mr-3 flex-row items-center justify-between">
        <Text kind="heading">Preview for</Text>
        <Button kind="plain" label="Close" onPress={onClose} />
      </View>
      <View role="radiogroup" aria-label="Model">
        {rows.map((model) => (
          <Fragment key={model?.modelId ?? 'any'}>
            <ModelRow model={model} isChosen={model === current} onChosen={onClose} />
            {canCast && model === current && (
              <Button
                icon="repeat"
                label="Mirrored or upside down?"
                onPress={() => setUp(model && { name: model.name, signature: model.signature })}
                className="mb-2 bg-raised"
              />
            )}
            {model?.unlisted && (
              <View className="flex-row flex-wrap gap-2 pb-2">
                {canCast && <Button label="Set up again" onPress={() => setUp(model)} className="grow bg-raised" />}
                <Button label="Forget" onPress={() => setUnwanted(model)} className="grow bg-raised" />
              </View>
            )}
          </Fragment>
        ))}
      </View>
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
  const size = model?.unlisted ? 'Set up by you' : `${model?.widthPx}×${model?.heightPx}`;
  const detail = model ? `${describeInks(model)} · ${size}` : 'Detect on cast';
  return (
    <Pressable
      role="radio"
      aria-label={`${name}, ${detail}`}
      aria-checked={isChosen}
      onPress={() => {
        chooseModel(model);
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
      {model && <InkDots palette={model.palette} />}
    </Pressable>
  );
}
