import { openDocument } from '@/services/document';
import { keptFiles } from '@/services/files';
import { notify } from '@/services/notify';
import { createQueue } from '@/utils/queue';
import { retrier } from '@/utils/timing';
import { create } from 'zustand';
import { settingsMigrations } from '../migrations';
import { emptySettings, settingsSchema, type DeviceSettings } from '../settings';

const stored = openDocument({
  files: keptFiles,
  folder: 'settings',
  schema: settingsSchema,
  empty: emptySettings,
  migrations: settingsMigrations,
  onSetAside: () => notify.problem('A file of device settings could not be read. It was set aside, not deleted.'),
});

export const useDeviceStore = create<DeviceSettings>(() => emptySettings);

type Edit = (settings: DeviceSettings) => Partial<DeviceSettings>;

/** These edits are in effect but not yet on the disk, oldest first. */
const unstored = create<{ edits: Edit[] }>(() => ({ edits: [] }));
const queue = createQueue();

function edited(settings: DeviceSettings, edits: Edit[]): DeviceSettings {
  return edits.reduce((earlier, edit) => ({ ...earlier, ...edit(earlier) }), settings);
}

export function restoreDeviceSettings(): Promise<void> {
  return queue(async () => useDeviceStore.setState(edited(await stored.load(), unstored.getState().edits)));
}

function storeEdits(): Promise<void> {
  return queue(async () => {
    const { edits } = unstored.getState();
    await stored.update((settings) => edited(settings, edits));
    unstored.setState((now) => ({ edits: now.edits.slice(edits.length) }));
  });
}

const storeLater = retrier(storeEdits);

const warnNotKept = (): void =>
  notify.problem('The device setting was not kept for next time. Storage may be full. The app will keep trying.');

/** It takes effect at once, and resolves to whether it was also stored. If not, it is stored as soon as it can be. */
export function change(edit: Edit, onNotKept = warnNotKept): Promise<boolean> {
  useDeviceStore.setState(edit);
  unstored.setState(({ edits }) => ({ edits: [...edits, edit] }));
  return storeEdits().then(
    () => true,
    () => {
      onNotKept();
      storeLater();
      return false;
    },
  );
}
