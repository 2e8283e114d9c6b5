import { readTemporary, writeTemporary } from '@/services/files';
import { Asset } from 'expo-asset';

const images = require.context('../../../content/artwork', true, /\.(png|jpe?g|webp)$/);

/** `path` is as artwork.json gives it. */
const assetAt = (path: string): Asset => Asset.fromModule(images(path.replace(/^artwork\//, './')));

export const bundledImages = {
  /** A view can show it, but it is no file: it is Metro's address in a development build, and a resource on Android. */
  localUri: async (path: string): Promise<string> => assetAt(path).uri,
  async freshCopy(path: string): Promise<string> {
    // The asset is made anew, since the module's own takes an Android resource for a downloaded file.
    const { localUri } = await new Asset(assetAt(path)).downloadAsync();
    return writeTemporary(await readTemporary(localUri!));
  },
};
