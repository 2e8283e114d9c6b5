import { openSettings } from 'expo-linking';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import type { PermissionState } from './camera-permission';

const ADD_ONLY = true;

export async function albumPermission({ ask }: { ask: boolean }): Promise<PermissionState> {
  return (await (ask ? requestPermissionsAsync : getPermissionsAsync)(ADD_ONLY)).status;
}

export function openSystemSettings(): Promise<void> {
  return openSettings();
}
