import { Screen } from '@/components/layout/screen';
import { artworkFeed } from '@/features/artwork/stores/artwork-store';
import { SettingsList } from '@/features/settings/components/settings-list';
import type { ReactElement } from 'react';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <SettingsList clearArtworkCache={artworkFeed.clearCache} />
    </Screen>
  );
}
