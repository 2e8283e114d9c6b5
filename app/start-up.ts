import { artworkFeed } from '@/features/artwork/stores/artwork-store';
import { restoreDemoCase } from '@/features/demo-case/stores/demo-case-store';
import { restoreDeviceSettings } from '@/features/devices/stores/device-store';
import { refreshNfcStatus } from '@/features/nfc/stores/nfc-status-store';
import { restoreRecents } from '@/features/recents/stores/recents-store';
import { productFeed } from '@/features/shop/stores/shop-store';
import { clearTemporary } from '@/services/files';
import { notify } from '@/services/notify';
import { retrier } from '@/utils/timing';
import Feather from '@expo/vector-icons/Feather';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
import { loadAsync } from 'expo-font';

/** A read that fails is most often a passing fault. The app starts without the data only if it lasts, and keeps trying. */
async function restoreUntilRead(restore: () => Promise<void>, what: string): Promise<void> {
  const tryLater = retrier(restore);
  await restore()
    .catch(restore)
    .catch(() => {
      notify.problem(`Your ${what} could not be opened just now. Nothing was deleted.`);
      tryLater();
    });
}

/** Loads all that the first screen needs. It never rejects: the app starts with whatever could be loaded. */
export async function startUp(): Promise<void> {
  void refreshNfcStatus();
  await Promise.allSettled([
    restoreUntilRead(restoreRecents, 'recent casts'),
    restoreUntilRead(restoreDeviceSettings, 'device settings'),
    artworkFeed.restore(),
    productFeed.restore(),
    restoreDemoCase(new URLSearchParams(globalThis.location?.search).get('case')),
    loadAsync({ SpaceMono_700Bold, ...Feather.font }),
    clearTemporary(),
  ]);
}
