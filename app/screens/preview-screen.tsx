import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { EmptyScreen, Loading } from '@/components/ui/empty-state';
import { useOpenArtwork } from '@/features/artwork/hooks/use-open-artwork';
import type { ArtworkItem } from '@/features/artwork/types';
import type { DeviceModel } from '@/features/devices/types';
import { WHOLE_PICTURE } from '@/features/imaging/crop';
import type { Crop } from '@/features/imaging/types';
import { PicturePreview } from '@/features/preview/components/picture-preview';
import { recordCast } from '@/features/recents/stores/recents-store';
import { deleteTemporary } from '@/services/files';
import { notify } from '@/services/notify';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import type { Navigation, OpenPicture, ScreenProps } from '../routes';

export function PreviewScreen({ route: { params } }: ScreenProps<'Preview'>): ReactElement {
  if ('artwork' in params) return <ArtworkPreview key={params.artwork.id} artwork={params.artwork} />;
  return <RecordedPreview key={params.picture.id} {...params} />;
}

function ArtworkPreview({ artwork }: { artwork: ArtworkItem }): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { picture, problem, retry } = useOpenArtwork(artwork);
  if (picture) return <RecordedPreview picture={picture} source={{ sourceType: 'artwork', sourceRef: artwork.id }} />;
  return (
    <Screen title="Preview" onBack={navigation.goBack}>
      {problem ? (
        <EmptyScreen icon="cloud-off" message={problem}>
          <Button icon="refresh-cw" label="Retry" onPress={retry} />
        </EmptyScreen>
      ) : (
        <Loading label={`Loading ${artwork.title}`} />
      )}
    </Screen>
  );
}

function RecordedPreview({ picture, source, crop = WHOLE_PICTURE }: OpenPicture): ReactElement {
  const navigation = useNavigation<Navigation>();
  const recording = useRef<Promise<void>>(Promise.resolve());

  // The last record may still be copying the picture when the owner leaves.
  useEffect(() => () => void recording.current.then(() => deleteTemporary(picture.uri)), [picture.uri]);

  function keepRecord(castCrop: Crop, model: DeviceModel): void {
    recording.current = recordCast(picture, source, castCrop, model).catch(() =>
      notify.problem('The cast worked, but its record was not kept in Recent casts. Storage may be full.'),
    );
  }

  return (
    <PicturePreview
      picture={picture}
      initialCrop={crop}
      onCast={keepRecord}
      onTestCard={() => navigation.navigate('TestCard')}
      onBack={navigation.goBack}
      onHome={() => navigation.popToTop()}
    />
  );
}
