import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { ArtworkGrid } from '@/features/artwork/components/artwork-grid';
import { useDeviceStore } from '@/features/devices/stores/device-store';
import { RecentsStrip } from '@/features/recents/components/recents-strip';
import { useRecentsStore } from '@/features/recents/stores/recents-store';
import { WelcomeCard } from '@/features/welcome/components/welcome-card';
import { photoPickedMeanwhile, pickPhoto } from '@/services/pick-photo';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Navigation } from '../routes';
import { usePhotoOpener } from '../use-photo-opener';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { isOpening, open } = usePhotoOpener('album');
  const hasRecents = useRecentsStore(({ records }) => records.length > 0);
  // A redraw's time outlasts "Clear all".
  const hasTimedRedraw = useDeviceStore(({ units }) => units.some(({ redraw }) => redraw.lastMs !== null));

  useEffect(() => void photoPickedMeanwhile().then((photo) => photo && open(photo)), [open]);

  return (
    <Screen title="Home">
      <View className="flex-row gap-2 px-5 pb-2">
        <Button
          icon="image"
          label={isOpening ? 'Opening…' : 'Album'}
          busy={isOpening}
          onPress={() => open(pickPhoto())}
          className="flex-1"
        />
        <Button icon="camera" label="Camera" onPress={() => navigation.navigate('Camera')} className="flex-1" />
      </View>
      <ArtworkGrid
        onOpen={(artwork) => navigation.navigate('Preview', { artwork })}
        header={
          <>
            {!hasRecents && !hasTimedRedraw && <WelcomeCard onDeviceGuide={() => navigation.navigate('DeviceGuide')} />}
            <RecentsStrip
              onOpen={(record) => navigation.navigate('Preview', { record })}
              onSeeAll={() => navigation.navigate('Recents')}
            />
          </>
        }
      />
    </Screen>
  );
}
