import { knownModel, targetModel, useDeviceStore } from '@/features/devices/stores/device-store';
import type { DeviceModel } from '@/features/devices/types';
import { useCanCast } from '@/features/nfc/stores/nfc-status-store';

/** Returns undefined for "Any device", which means nothing on a phone that can detect none. */
export function useNamedModel(): DeviceModel | undefined {
  return useDeviceStore<DeviceModel | undefined>(useCanCast() ? knownModel : targetModel);
}
