import { Camera } from 'expo-camera';

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export async function cameraPermission({ ask }: { ask: boolean }): Promise<PermissionState> {
  return (await (ask ? Camera.requestCameraPermissionsAsync() : Camera.getCameraPermissionsAsync())).status;
}
