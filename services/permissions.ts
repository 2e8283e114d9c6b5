import { openSettings } from 'expo-linking';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import type { PermissionState } from './camera-permission';

const ADD_ONLY = true;
const ANDROID_11 = 30;

export async function albumPermission({ ask }: { ask: boolean }): Promise<PermissionState> {
  // From Android 11 adding needs no permission, yet on 11 and 12 asking would still prompt.
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11) return 'granted';
  return (await (ask ? requestPermissionsAsync : getPermissionsAsync)(ADD_ONLY)).status;
}

export function openSystemSettings(): Promise<void> {
  return openSettings();
}
