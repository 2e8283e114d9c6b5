import { openDocument } from '@/services/document';
import { keptFiles } from '@/services/files';
import { notify } from '@/services/notify';
import { create } from 'zustand';
import { emptySettings, settingsMigrations, settingsSchema, type DeviceSettings } from '../settings';

const stored = openDocument({
  files: keptFiles,
  folder: 'settings',
  schema: settingsSchema,
  empty: emptySettings,
  migrations: settingsMigrations,
  onSetAside: () => notify.problem('Your device settings could not be read. They were set aside, not deleted.'),
});

export const useDeviceStore = create<DeviceSettings>(() => emptySettings);

export async function restoreDeviceSettings(): Promise<void> {
  useDeviceStore.setState(await stored.load());
}

const warnNotKept = (): void => notify.problem('The device setting was not kept for next time. Storage may be full.');

/** It takes effect at once, and resolves to whether it was also stored. */
export function change(
  edit: (settings: DeviceSettings) => Partial<DeviceSettings>,
  onNotKept = warnNotKept,
): Promise<boolean> {
  useDeviceStore.setState(edit);
  return stored
    .update((settings) => ({ ...settings, ...edit(settings) }))
    .then(
      () => true,
      () => {
        onNotKept();
        return false;
      },
    );
}
