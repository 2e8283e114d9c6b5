import { Screen } from '@/components/layout/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { QuestionSheet } from '@/components/ui/question-sheet';
import { Text } from '@/components/ui/text';
import { ViewSwitch } from '@/components/ui/view-switch';
import { CastButton } from '@/features/cast/components/cast-button';
import { CastSheet } from '@/features/cast/components/cast-sheet';
import { useCastSheet } from '@/features/cast/hooks/use-cast-sheet';
import { caster } from '@/features/cast/stores/cast-store';
import { findModel } from '@/features/devices/models';
import { corrected, noteConnected, targetModel, useDeviceStore } from '@/features/devices/stores/device-store';
import type { DeviceModel } from '@/features/devices/types';
import { fitInside, turned } from '@/features/imaging/crop';
import { FrameSource } from '@/features/imaging/frame-source';
import { panelSize } from '@/features/imaging/render';
import type { Crop, Picture } from '@/features/imaging/types';
import { useNfcStatus } from '@/features/nfc/stores/nfc-status-store';
import { useColors } from '@/hooks/use-colors';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { notify } from '@/services/notify';
import { openSystemSettings } from '@/services/permissions';
import { useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { usePreviewedFrame } from '../hooks/use-previewed-frame';
import { saveToAlbum, type PreviewView } from '../utils/save-to-album';
import { CropFrame } from './crop-frame';
import { DeviceChip } from './device-chip';
import { ModelSheet } from './model-sheet';

const VIEWS = [
  { value: 'original', label: 'Original' },
  { value: 'effect', label: 'Preview effect' },
] as const;
const BEZEL = 6;

interface PicturePreviewProps {
  picture: Picture;
  initialCrop: Crop;
  onCast(crop: Crop, model: DeviceModel): void;
  onTestCard(): void;
  onBack(): void;
  onHome(): void;
}

export function PicturePreview({
  picture,
  initialCrop,
  onCast,
  onTestCard,
  onBack,
  onHome,
}: PicturePreviewProps): ReactElement {
  const settings = useDeviceStore();
  const model = useMemo(() => corrected(targetModel(settings), settings), [settings]);
  const fitted = findModel(settings.lastModelId);
  const frames = useMemo(() => new FrameSource(picture), [picture]);
  const liveCrop = useSharedValue(initialCrop);
  const [crop, setCrop] = useState(initialCrop);
  const [view, setView] = useState<PreviewView>('effect');
  const [openSheet, setOpenSheet] = useState<'models' | 'album-denied' | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const [stage, onStageLayout] = useMeasuredSize();
  const { frame, hasFailed, fail, retry } = usePreviewedFrame(frames, crop, model);
  const isCasting = useCastSheet();
  const hasNfc = useNfcStatus() !== 'missing';
  const colors = useColors();

  /** A gesture's end may still be on its way from the UI thread. */
  function cropOnScreen(): Crop {
    const current = liveCrop.get();
    setCrop(current);
    return current;
  }

  function castNow(): void {
    const castCrop = cropOnScreen();
    caster.start({
      previewedModel: targetModel,
      frameFor: (device) => frames.require(castCrop, corrected(device)),
      onIdentified: noteConnected,
      onDone: (sent) => onCast(castCrop, sent.model),
    });
  }

  async function save(): Promise<void> {
    setIsSaving(true);
    const outcome = await saveToAlbum({ view, picture, frames, crop: cropOnScreen(), model }).catch(() => 'failed');
    setIsSaving(false);
    if (outcome === 'saved') notify.success('Saved to album');
    else if (outcome === 'denied') setOpenSheet('album-denied');
    else notify.problem('The picture was not saved. Check that storage is not full, then try again.');
  }

  function turn(): void {
    const next = turned(liveCrop.get());
    liveCrop.set(next);
    setCrop(next);
  }

  const footer = (
    <View className="w-full max-w-column self-center px-5 py-3">
      <CastButton label="Cast Now" onPress={castNow} />
    </View>
  );
  const close = () => setOpenSheet(null);
  const sheets = {
    cast: <CastSheet next={[{ label: 'Back to Home', onPress: onHome }]} />,
    models: (
      <ModelSheet
        onClose={close}
        onTestCard={() => {
          close();
          onTestCard();
        }}
      />
    ),
    'album-denied': (
      <QuestionSheet
        title="Allow adding to your album"
        detail="The app needs permission to add photos. It cannot read your album."
        action="Open settings"
        onAction={openSystemSettings}
        onClose={close}
      />
    ),
  };

  return (
    <Screen
      title="Preview"
      onBack={onBack}
      action={<Button icon="download" label="Save to album" busy={isSaving} onPress={save} />}
      sheet={isCasting ? sheets.cast : openSheet && sheets[openSheet]}
    >
      <View className="min-h-40 flex-1 px-5 py-2">
        <View testID="crop-stage" className="flex-1 items-center justify-center" onLayout={onStageLayout}>
          {stage && (
            <View className="rounded-xl bg-line" style={{ padding: BEZEL }}>
              <CropFrame
                picture={picture}
                size={fitInside(panelSize(model), { width: stage.width - BEZEL * 2, height: stage.height - BEZEL * 2 })}
                liveCrop={liveCrop}
                effect={view === 'effect' && frame ? { frame, crop } : null}
                onCropEnd={setCrop}
                onEffectError={fail}
              />
              {view === 'effect' && !frame && !hasFailed && (
                <View
                  accessible
                  role="progressbar"
                  aria-label="Preparing the preview"
                  className="absolute right-3 top-3 rounded-full bg-page p-1.5"
                >
                  <ActivityIndicator size="small" color={colors.body} aria-hidden />
                </View>
              )}
            </View>
          )}
        </View>
      </View>

      <ScrollView className="shrink grow-0" alwaysBounceVertical={false}>
        <View className="w-full max-w-column gap-2 self-center px-5">
          {hasFailed ? (
            <Banner icon="alert-circle" text="The preview could not be made. Storage may be full.">
              <Button kind="plain" label="Retry" onPress={retry} />
            </Banner>
          ) : (
            <Text kind="caption" tone="muted" className="text-center">
              {fitted && fitted.modelId !== model.modelId
                ? `If your ${fitted.name} is fitted, it would answer first. Take it off to cast to another device.`
                : 'Drag to move, pinch to zoom'}
            </Text>
          )}
          <ViewSwitch<PreviewView> options={VIEWS} value={view} onChange={setView} />
          <View className="flex-row gap-2">
            <DeviceChip onPress={() => setOpenSheet('models')} />
            <Button icon="rotate-cw" iconOnly label="Rotate a quarter turn" onPress={turn} />
          </View>
        </View>
        {/* The button stays in reach. The explanation that replaces it is long, so that scrolls. */}
        {!hasNfc && footer}
      </ScrollView>
      {hasNfc && footer}
    </Screen>
  );
}
