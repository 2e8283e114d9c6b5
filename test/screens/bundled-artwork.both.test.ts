import { cast, hasRecords, layOutPreview, press, records, startApp } from './owner';

import { screen } from '@testing-library/react-native';
import { build } from '../fakes/bundle';
import { disk, Paths } from '../fakes/file-system';
import { placeDevice } from './phone-nfc';

describe.each([
  ['a development build', false],
  ['a release', true],
])('%s with no backend', (_, isRelease) => {
  beforeEach(async () => {
    build.isRelease = isRelease;
    await startApp();
  });

  test('opens and casts bundled artwork, and opens it again after the system has emptied the cache', async () => {
    await press('Koi Pond');
    const first = await layOutPreview();
    await press('Back');
    for (const uri of disk.urisIn(Paths.cache.uri)) disk.files.delete(uri);

    await press('Koi Pond');
    expect(Buffer.compare((await layOutPreview()).data, first.data)).toBe(0);
    placeDevice('sign-2.9-bw');
    await cast();
    await hasRecords(1);
    expect(records()[0].sourceRef).toBe('koi-pond');
  });

  test('names a full disk, and opens the artwork once there is room', async () => {
    disk.room = 0;
    await press('Koi Pond');
    await screen.findByText(/^Storage is full/);
    disk.room = Infinity;
    await press('Retry');
    expect((await layOutPreview()).width).toBe(240);
  });
});
