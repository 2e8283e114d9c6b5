import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { EmptyScreen, Loading } from '@/components/ui/empty-state';
import { caster } from '@/features/cast/stores/cast-store';
import type { Recipe } from '@/features/imaging/recipe';
import { describePictureError, GoneError } from '@/features/imaging/source/import-picture';
import type { Frame } from '@/features/imaging/types';
import { PicturePreview } from '@/features/preview/components/picture-preview';
import { recordCast } from '@/features/recents/stores/recents-store';
import { notify } from '@/services/notify';
import { pickPhoto } from '@/services/pick-photo';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../routes';
import { useOpenedPicture } from '../use-opened-picture';
import { usePhotoOpener } from '../use-photo-opener';

export function PreviewScreen({ navigation, route: { params } }: ScreenProps<'Preview'>): ReactElement {
  const { value: opened, failure, retry } = useOpenedPicture(params);
  const another = usePhotoOpener('album');
  if (!opened) {
    return (
      <Screen title="Preview" onBack={navigation.goBack}>
        {failure ? (
          <EmptyScreen icon="alert-circle" message={describePictureError(failure.cause)}>
            {!(failure.cause instanceof GoneError) && <Button icon="refresh-cw" label="Retry" onPress={retry} />}
          </EmptyScreen>
        ) : (
          <Loading label={'artwork' in params ? `Loading ${params.artwork.title}` : 'Opening the picture'} />
        )}
      </Screen>
    );
  }

  const { picture, source } = opened;
  function keepRecord(recipe: Recipe, frame: Frame): void {
    recordCast(picture, source, recipe, frame).catch(() =>
      notify.problem('The cast worked, but its record was not kept in Recent casts. Storage may be full.'),
    );
  }
  function chooseAnother(): void {
    caster.dismiss();
    void another.open(pickPhoto());
  }

  return (
    <PicturePreview
      picture={picture}
      initialFraming={opened.framing}
      isBeingReplaced={another.isOpening}
      afterCast={{ label: 'Choose another', onPress: chooseAnother }}
      onCast={keepRecord}
      onSetUp={(device) => navigation.navigate('SetUp', { device })}
      onBack={navigation.goBack}
    />
  );
}
