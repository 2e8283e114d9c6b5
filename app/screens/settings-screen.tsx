import { Screen } from '@/components/layout/screen';
import { artworkFeed } from '@/features/artwork/stores/artwork-store';
import { SettingsList } from '@/features/settings/components/settings-list';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Navigation } from '../routes';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation<Navigation>();
  return (
    <Screen title="Settings">
      <SettingsList
        clearArtworkCache={artworkFeed.clearCache}
        onDeviceGuide={() => navigation.navigate('DeviceGuide')}
      />
    </Screen>
  );
}
