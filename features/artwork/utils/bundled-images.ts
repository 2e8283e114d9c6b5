import { Image } from 'react-native';

const images = require.context('../../../content/artwork', true, /\.(png|jpe?g|webp)$/);

/** `path` is as artwork.json gives it. */
export function bundledImageUri(path: string): string {
  return Image.resolveAssetSource(images(path.replace(/^artwork\//, './'))).uri;
}
