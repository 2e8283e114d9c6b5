import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

type Picked = { uri: string; width: number; height: number } | null;

/** Null if the owner cancels. The system's picker hands over one photo, so it needs no permission. */
export async function pickPhoto(): Promise<Picked> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    // Together these copy the file as it is, with no decoding or lossy saving.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return assets?.[0] ?? null;
}

/** What the owner chose while Android had killed the app behind the picker. It is handed over once. */
export async function photoPickedMeanwhile(): Promise<Picked> {
  const result = await getPendingResultAsync();
  return (result && 'assets' in result && result.assets?.[0]) || null;
}
