import { Text } from '@/components/ui/text';
import { radio } from '@/features/nfc/radio';
import { openNfcSettings, refreshNfcStatus, useNfcStatus } from '@/features/nfc/stores/nfc-status-store';
import { useOnReturn } from '@/hooks/use-on-return';
import { cameraPermission, type PermissionState } from '@/services/camera-permission';
import { notify } from '@/services/notify';
import { albumPermission, openSystemSettings } from '@/services/permissions';
import Constants from 'expo-constants';
import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { SettingRow } from './setting-row';

const PERMISSION_LABELS = { granted: 'Allowed', denied: 'Denied', undetermined: 'Not asked yet' };
const NFC_LABELS = { ready: radio.isDemo ? 'Demo case' : 'Available', off: 'Off', missing: 'Not available' };

const PRIVACY_STATEMENT = [
  'Your pictures stay on this phone. The app never uploads or shares them, has no account, and collects no data about you.',
  'It goes online only to fetch the artwork, its images and the store list. NFC is used only when you start a cast.',
  "Recent casts are kept in the app's own storage. An iPhone's own backup may include them.",
];

interface SettingsListProps {
  clearArtworkCache(): Promise<void>;
  onDeviceGuide(): void;
}

export function SettingsList({ clearArtworkCache, onDeviceGuide }: SettingsListProps): ReactElement {
  const [camera, setCamera] = useState<PermissionState>('undetermined');
  const [album, setAlbum] = useState<PermissionState>('undetermined');
  const nfc = useNfcStatus();
  useOnReturn(
    useCallback(
      () =>
        Promise.allSettled([
          cameraPermission({ ask: false }).then(setCamera),
          albumPermission({ ask: false }).then(setAlbum),
          refreshNfcStatus(),
        ]),
      [],
    ),
  );

  const clear = () =>
    clearArtworkCache().then(
      () => notify.success('Artwork cache cleared'),
      () => notify.problem('The artwork cache was not cleared. Try again.'),
    );

  return (
    <ScrollView contentContainerClassName="px-5 pb-6">
      <SettingRow icon="camera" label="Camera" value={PERMISSION_LABELS[camera]} onPress={openSystemSettings} />
      <SettingRow icon="image" label="Photos" value={PERMISSION_LABELS[album]} onPress={openSystemSettings} />
      <SettingRow
        icon="radio"
        label="NFC"
        value={NFC_LABELS[nfc]}
        onPress={nfc === 'off' ? openNfcSettings : undefined}
      />
      <SettingRow icon="help-circle" label="Will my device work?" onPress={onDeviceGuide} />
      <SettingRow icon="trash-2" label="Clear artwork cache" onPress={clear} />
      <SettingRow icon="info" label="Version" value={Constants.expoConfig?.version} />
      <SettingRow icon="shield" label="Privacy" />
      {PRIVACY_STATEMENT.map((paragraph) => (
        <Text key={paragraph} kind="note" tone="muted" className="max-w-column pb-2 pl-8">
          {paragraph}
        </Text>
      ))}
    </ScrollView>
  );
}
