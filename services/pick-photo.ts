import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

type Picked = { uri: string; width: number; height: number } | null;

/** Returns null if the owner cancels. The system's picker hands over one photo, so it needs no permission. */
export async function pickPhoto(): Promise<Picked> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    // Together these copy the file as it is, with no decoding or lossy saving.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return assets?.[0] ?? null;
}

/** Returns what the owner chose after Android destroyed the activity behind the picker, if the process survived. */
export async function photoPickedMeanwhile(): Promise<Picked> {
  // Permission to read it may have lapsed, and the owner then picks it again.
  const result = await getPendingResultAsync().catch(() => null);
  return (result && 'assets' in result && result.assets?.[0]) || null;
}
