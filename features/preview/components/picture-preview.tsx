import { Screen } from '@/components/layout/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ViewSwitch } from '@/components/ui/view-switch';
import type { SheetButton } from '@/features/cast/components/cast-actions';
import { CastButton } from '@/features/cast/components/cast-button';
import { targetModel, useDeviceStore } from '@/features/devices/stores/device-store';
import type { WantedDevice } from '@/features/devices/types';
import { panelSize } from '@/features/imaging/crop';
import { FrameSource } from '@/features/imaging/frame-source';
import type { Framing } from '@/features/imaging/framing';
import type { Look, Recipe } from '@/features/imaging/recipe';
import type { Frame, Picture } from '@/features/imaging/types';
import { useCanCast } from '@/features/nfc/stores/nfc-status-store';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useFraming } from '../hooks/use-framing';
import { usePictureCast } from '../hooks/use-picture-cast';
import { usePreviewedFrame } from '../hooks/use-previewed-frame';
import type { PreviewView } from '../utils/save-to-album';
import { DeviceChip } from './device-chip';
import { LookSwitch } from './look-switch';
import { ModelSheet } from './model-sheet';
import { PreviewNote } from './preview-note';
import { PreviewStage } from './preview-stage';
import { AlbumDeniedSheet, SaveButton } from './save-button';

const VIEWS = [
  { value: 'original', label: 'Original' },
  { value: 'effect', label: 'Preview effect' },
] as const;

interface PicturePreviewProps {
  picture: Picture;
  initialFraming: Framing;
  /** Another picture is opening, and its arrival would cut a cast of this one. */
  isBeingReplaced: boolean;
  /** It is offered when a cast is done. */
  afterCast: SheetButton;
  onCast(recipe: Recipe, frame: Frame): void;
  onSetUp(device?: WantedDevice): void;
  onBack(): void;
}

export function PicturePreview(props: PicturePreviewProps): ReactElement {
  const { picture, initialFraming, isBeingReplaced, afterCast, onCast, onSetUp, onBack } = props;
  const model = useDeviceStore(targetModel);
  const frames = useMemo(() => new FrameSource(picture), [picture]);
  const cast = usePictureCast({ afterCast, onSetUp });
  const editor = useFraming(picture, initialFraming, model);
  const previewed = usePreviewedFrame(frames, editor.recipe, model);
  const [view, setView] = useState<PreviewView>('effect');
  const [openSheet, setOpenSheet] = useState<'models' | 'album-denied' | null>(null);
  const canCast = useCanCast();

  function castNow(): void {
    const recipeFor = editor.capture();
    cast.start({
      frameFor: (device, signal) => frames.frame(recipeFor(device), device, signal),
      onDone: (sent) => onCast(recipeFor(sent.model), sent),
    });
  }

  function showLook(look: Look): void {
    editor.setLook(look);
    setView('effect');
  }

  const footer = (
    <View className="w-full max-w-column self-center px-5 py-2">
      {isBeingReplaced ? (
        <Button kind="primary" label="Opening the picture" busy />
      ) : (
        <CastButton label="Cast Now" onPress={castNow} />
      )}
    </View>
  );
  const close = () => setOpenSheet(null);
  const sheets = {
    models: <ModelSheet onSetUp={onSetUp} onClose={close} />,
    'album-denied': <AlbumDeniedSheet onClose={close} />,
  };

  return (
    <Screen
      title="Preview"
      subtitle={<DeviceChip onPress={() => setOpenSheet('models')} />}
      hasFooter
      onBack={onBack}
      action={
        <SaveButton
          shown={() => ({
            view,
            frames,
            recipe: { ...editor.recipe, ...editor.live.get(), look: editor.recipe.look },
            model,
          })}
          onDenied={() => setOpenSheet('album-denied')}
        />
      }
      sheet={cast.sheet ?? (openSheet && sheets[openSheet])}
    >
      <PreviewStage
        picture={picture}
        panel={panelSize(model)}
        editor={editor}
        effect={view === 'effect' ? previewed.value : undefined}
        isPreparing={view === 'effect' && !previewed.value && !previewed.failure}
        onEffectError={previewed.fail}
      />
      <ScrollView className="shrink grow-0" alwaysBounceVertical={false}>
        <View className="w-full max-w-column self-center px-5">
          {previewed.failure && (
            <Banner icon="alert-circle" text="The preview could not be made. Storage may be full.">
              <Button kind="plain" label="Retry" onPress={previewed.retry} />
            </Banner>
          )}
          <PreviewNote look={editor.recipe.look} />
          <LookSwitch value={editor.recipe.look} onChange={showLook} />
          <ViewSwitch<PreviewView> options={VIEWS} value={view} onChange={setView} />
        </View>
        {/* The button stays in reach. The explanation that replaces it is long, so that scrolls. */}
        {!canCast && footer}
      </ScrollView>
      {canCast && footer}
    </Screen>
  );
}
