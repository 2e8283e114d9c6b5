// The images that Metro bundles, at the addresses that React Native gives them, and expo-asset's native half.
import { registerAsset } from '@react-native/assets-registry/registry';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parse, relative, resolve } from 'node:path';
import { Image, Platform } from 'react-native';
import AssetSourceResolver from 'react-native/Libraries/Image/AssetSourceResolver';
import resolveAssetSource from 'react-native/Libraries/Image/resolveAssetSource';
import { disk, File, Paths, putInCache } from './file-system';

export const build = { isRelease: true };

const contents = new Map<string, Uint8Array>();

// Jest gives every font the first id, and no content.
registerAsset({ httpServerLocation: '/assets', name: 'font', type: 'ttf', hash: '', scales: [1] });

resolveAssetSource.setCustomSourceTransformer(({ asset }) => {
  const metro = build.isRelease ? null : 'http://localhost:8081/';
  const source = new AssetSourceResolver(metro, Platform.OS === 'ios' ? 'file:///bundle/' : null, asset).defaultAsset();
  if (asset.content) (source.uri.startsWith('file:') ? disk.files : contents).set(source.uri, asset.content);
  return source;
});
Image.resolveAssetSource = resolveAssetSource;

/** Metro's `require.context`. */
export const context = (from: string, folder: string, _isDeep: boolean, pattern: RegExp) => (key: string) => {
  if (!key.startsWith('./') || !pattern.test(key)) throw new Error(`No module ${key} in this context`);
  const file = resolve(from, folder, key);
  const { dir, name, ext } = parse(relative('.', file));
  const content = readFileSync(file);
  const hash = createHash('md5').update(content).digest('hex');
  const size = { width: content.readUInt32BE(16), height: content.readUInt32BE(20), scales: [1] };
  return registerAsset({ httpServerLocation: `/assets/${dir}`, name, type: ext.slice(1), hash, ...size, content });
};

export async function downloadAsync(url: string, md5: string, type: string): Promise<string> {
  if (url.startsWith('file:') || type === 'ttf') return url;
  const copy = new File(Paths.cache, `ExponentAsset-${md5}.${type}`);
  if (copy.md5 === md5) return copy.uri;
  if (!contents.has(url)) throw new Error(`Unable to download asset from url: ${url}`);
  return putInCache(copy.name, contents.get(url));
}
