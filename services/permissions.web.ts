import type { PermissionState } from './camera-permission';
import { notify } from './notify';

/** A download needs no permission. */
export async function albumPermission(): Promise<PermissionState> {
  return 'granted';
}

export async function openSystemSettings(): Promise<void> {
  notify.problem("A page cannot open the browser's settings. Use the icon beside the address to change permissions.");
}
