import { Screen } from '@/components/layout/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ViewSwitch } from '@/components/ui/view-switch';
import { CastButton } from '@/features/cast/components/cast-button';
import { CastSheet } from '@/features/cast/components/cast-sheet';
import { useCastSheet } from '@/features/cast/hooks/use-cast-sheet';
import { caster } from '@/features/cast/stores/cast-store';
import { corrected, noteConnected, targetModel, useDeviceStore } from '@/features/devices/stores/device-store';
import { panelSize } from '@/features/imaging/crop';
import { FrameSource } from '@/features/imaging/frame-source';
import type { Look, Recipe } from '@/features/imaging/recipe';
import type { Frame, Picture } from '@/features/imaging/types';
import { useNfcStatus } from '@/features/nfc/stores/nfc-status-store';
import { useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { usePreviewedFrame } from '../hooks/use-previewed-frame';
import { useRecipe } from '../hooks/use-recipe';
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
  initialRecipe: Recipe;
  /** The ways on from a cast that is done. */
  afterCast: ComponentProps<typeof CastSheet>['next'];
  onCast(recipe: Recipe, frame: Frame): void;
  onTestCard(): void;
  onBack(): void;
}

export function PicturePreview(props: PicturePreviewProps): ReactElement {
  const { picture, initialRecipe, afterCast, onCast, onTestCard, onBack } = props;
  const settings = useDeviceStore();
  const model = useMemo(() => corrected(targetModel(settings), settings), [settings]);
  const frames = useMemo(() => new FrameSource(picture), [picture]);
  const editor = useRecipe(picture, initialRecipe, model);
  const previewed = usePreviewedFrame(frames, editor.recipe, model);
  const [view, setView] = useState<PreviewView>('effect');
  const [openSheet, setOpenSheet] = useState<'models' | 'album-denied' | null>(null);
  const isCasting = useCastSheet();
  const hasNfc = useNfcStatus() !== 'missing';

  function castNow(): void {
    const recipeFor = editor.capture();
    caster.start({
      previewedModel: targetModel,
      frameFor: (device) => frames.require(recipeFor(device), corrected(device)),
      onIdentified: noteConnected,
      onDone: (sent) => onCast(recipeFor(sent.model), sent),
    });
  }

  function showLook(look: Look): void {
    editor.setLook(look);
    setView('effect');
  }

  const footer = (
    <View className="w-full max-w-column self-center px-5 py-2.5">
      <CastButton label="Cast Now" onPress={castNow} />
    </View>
  );
  const close = () => setOpenSheet(null);
  const sheets = {
    models: (
      <ModelSheet
        onClose={close}
        onTestCard={() => {
          close();
          onTestCard();
        }}
      />
    ),
    'album-denied': <AlbumDeniedSheet onClose={close} />,
  };

  return (
    <Screen
      title="Preview"
      hasFooter
      onBack={onBack}
      action={
        <SaveButton
          shown={() => ({ view, frames, recipe: editor.capture()(model), model })}
          onDenied={() => setOpenSheet('album-denied')}
        />
      }
      sheet={isCasting ? <CastSheet next={afterCast} /> : openSheet && sheets[openSheet]}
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
          <LookSwitch value={editor.recipe.look} onChange={showLook} />
          <PreviewNote />
          <ViewSwitch<PreviewView> options={VIEWS} value={view} onChange={setView} />
          <View className="flex-row pt-2">
            <DeviceChip onPress={() => setOpenSheet('models')} />
          </View>
        </View>
        {/* The button stays in reach. The explanation that replaces it is long, so that scrolls. */}
        {!hasNfc && footer}
      </ScrollView>
      {hasNfc && footer}
    </Screen>
  );
}
