// What the app asks of the phone. A new or updated package can add to it unasked.
import { EXPO_CLI, expoEnvironment } from '@/scripts/expo';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const root = join(__dirname, '../..');
let manifest, gradleProperties, infoPlist, entitlements;

function runExpo(...command) {
  const options = { cwd: root, env: expoEnvironment, encoding: 'utf8' } as const;
  return JSON.parse(execFileSync(process.execPath, [...command, '--json'], options));
}

beforeAll(() => {
  const { android, ios } = runExpo(EXPO_CLI, 'config', '--type', 'introspect')._internal.modResults;
  ({ manifest } = android.manifest);
  ({ gradleProperties } = android);
  ({ infoPlist, entitlements } = ios);
});

/** Gradle merges these into the app's manifest. */
function libraryManifests() {
  return Object.keys(JSON.parse(readFileSync(join(root, 'package.json'), 'utf8')).dependencies)
    .map((name) => join(root, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
}

describe('Android', () => {
  test('the app and its libraries ask for these permissions only', () => {
    const own = manifest['uses-permission'].map(({ $ }) => $);
    const fromLibraries = [...libraryManifests().matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)];
    const names = new Set([...own.map((entry) => entry['android:name']), ...fromLibraries.map((match) => match[1])]);
    for (const entry of own) if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);
    expect([...names].sort()).toEqual(
      ['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET', 'NFC', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'].map(
        (name) => `android.permission.${name}`,
      ),
    );
    expect(own.find((entry) => entry['android:name'].endsWith('WRITE_EXTERNAL_STORAGE'))).toMatchObject({
      'android:maxSdkVersion': '32',
    });
  });

  test('a change of type size, display size or language keeps the activity, and so the picker, alive', () => {
    const [activity] = manifest.application[0].activity;
    expect(activity.$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['uiMode', 'fontScale', 'fontWeightAdjustment', 'density', 'locale', 'layoutDirection']),
    );
  });

  test("a right-to-left language does not mirror the test card's choices", () => {
    expect(manifest.application[0].$['android:supportsRtl']).toBe('false');
  });

  test('a phone without NFC can install it', () => {
    expect(manifest['uses-feature']).toBeUndefined();
    expect(libraryManifests()).not.toMatch(/<uses-feature(?![^>]*required="false")[^>]*nfc/);
  });

  test("the camera is built without Google's barcode scanner, which its ready-made binary would bring", () => {
    const scanner = gradleProperties.find(({ key }) => key === 'expo.camera.barcode-scanner-enabled');
    expect(scanner.value).toBe('false');
    const { configuration } = runExpo(require.resolve('expo/bin/autolinking'), 'resolve', '--platform', 'android');
    expect(configuration.buildFromSource).toEqual(['expo-camera']);
  });

  test('pictures stay out of backups, and no update service is called', () => {
    const [application] = manifest.application;
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });
});

describe('iOS', () => {
  test('it has these permission texts only', () => {
    expect(Object.fromEntries(Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription')))).toEqual({
      NFCReaderUsageDescription: 'NFC sends your picture to your e-ink device when you tap Cast Now.',
      NSCameraUsageDescription: 'The camera takes a photo to cast. It stays on your phone.',
      NSPhotoLibraryUsageDescription: 'You choose one photo to cast. It stays on your phone.',
      NSPhotoLibraryAddUsageDescription: 'Save to album adds your picture to your photos.',
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test("its one entitlement is tag reading, for the series' application id", () => {
    expect(entitlements).toEqual({ 'com.apple.developer.nfc.readersession.formats': ['TAG'] });
    expect(infoPlist['com.apple.developer.nfc.readersession.iso7816.select-identifiers']).toEqual(['D2760000850101']);
  });

  test('it adopts the scene life cycle, without which iOS 27 stops it at launch', () => {
    expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
      },
    });
  });

  test('it needs no NFC to install, and does nothing in the background', () => {
    expect(infoPlist.UIRequiredDeviceCapabilities).not.toContain('nfc');
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });
});
