import { Camera } from 'expo-camera';
import type { PermissionState } from './camera-permission';

/** Expo's own request calls a busy or missing camera denied. The viewfinder reports those. */
export async function cameraPermission({ ask }: { ask: boolean }): Promise<PermissionState> {
  if (!ask) return (await Camera.getCameraPermissionsAsync()).status;
  try {
    for (const track of (await navigator.mediaDevices.getUserMedia({ video: true })).getTracks()) track.stop();
  } catch (error) {
    if ((error as Error).name === 'NotAllowedError') return 'denied';
  }
  return 'granted';
}
