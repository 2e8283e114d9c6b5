import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

/** Null if the owner cancels. The system's picker hands over one photo, so it needs no permission. */
export async function pickPhoto(): Promise<{ uri: string; width: number; height: number } | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    // Together these copy the file as it is, with no decoding or lossy saving.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return assets?.[0] ?? null;
}
