import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { ArtworkGrid } from '@/features/artwork/components/artwork-grid';
import { RecentsStrip } from '@/features/recents/components/recents-strip';
import { photoPickedMeanwhile, pickPhoto } from '@/services/pick-photo';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { openPhoto } from '../open-photo';
import type { Navigation } from '../routes';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation<Navigation>();
  const [isOpening, setIsOpening] = useState(false);

  useEffect(() => void openPhoto(navigation, 'album', photoPickedMeanwhile()), [navigation]);

  async function openAlbum(): Promise<void> {
    setIsOpening(true);
    await openPhoto(navigation, 'album', pickPhoto());
    setIsOpening(false);
  }

  return (
    <Screen title="Home">
      <View className="flex-row gap-2 px-5 pb-2">
        <Button icon="image" label="Album" busy={isOpening} onPress={openAlbum} className="flex-1" />
        <Button icon="camera" label="Camera" onPress={() => navigation.navigate('Camera')} className="flex-1" />
      </View>
      <ArtworkGrid
        onOpen={(artwork) => navigation.navigate('Preview', { artwork })}
        header={
          <RecentsStrip
            onOpen={(record) => navigation.navigate('Preview', { record })}
            onSeeAll={() => navigation.navigate('Recents')}
          />
        }
      />
    </Screen>
  );
}
