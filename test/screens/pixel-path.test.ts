import { deviceModels, findModel } from '@/features/devices/models';
import { turned, WHOLE_PICTURE } from '@/features/imaging/crop';
import { FrameSource } from '@/features/imaging/frame-source';
import { renderFrame } from '@/features/imaging/render';
import { describePictureError, importPhoto } from '@/features/imaging/source/import-picture';
import { saveToAlbum } from '@/features/preview/utils/save-to-album';
import {
  clearRecords,
  deleteRecord,
  pictureOf,
  recordCast,
  restoreRecents,
  useRecentsStore,
} from '@/features/recents/stores/recents-store';
import { clearTemporary, deleteTemporary } from '@/services/files';
import { pickPhoto } from '@/services/pick-photo';
import { encode } from 'jpeg-js';
import { decodeFile, held } from '../fakes/bitmap';
import { disk, Paths, putInCache } from '../fakes/file-system';
import { diskCache } from '../fakes/image';
import { picker } from '../fakes/image-picker';
import { album } from '../fakes/media-library';
import { colorAt, fromPng, paint, readPng, toPng } from '../support/raster';

jest.mock('@/services/notify', () => ({ notify: { success: jest.fn(), problem: jest.fn() } }));

const [BLACK, WHITE, YELLOW, RED] = [0, 1, 2, 3];
const sign = findModel('sign-4.2-color4');
const FROM_ALBUM = { sourceType: 'album', sourceRef: null };
const coffee = readPng(`${__dirname}/../fixtures/photos/coffee.png`);

const quarters = (width, height) =>
  paint(width, height, (x, y) => sign.palette[(x < width / 2 ? 0 : 1) + (y < height / 2 ? 0 : 2)]);

/** Top left, top right, bottom left, bottom right. */
function cornerInks({ shown: { width, height, indices } }) {
  return [10, height - 10].flatMap((y) => [10, width - 10].map((x) => indices[y * width + x]));
}

async function open({ width, height }, bytes) {
  picker.choice = { width, height, bytes };
  return importPhoto(await pickPhoto());
}

const openPng = (pixels) => open(pixels, toPng(pixels, 1));
const messageOf = (opening) => opening.then(() => 'opened', describePictureError);
const temporaryFiles = () => disk.urisIn(Paths.cache.uri);
const keptImages = () => disk.urisIn(Paths.document.uri).filter((uri) => !uri.endsWith('.json'));
const records = () => useRecentsStore.getState().records;
const hex = (bytes) => Buffer.from(bytes).toString('hex');

function imagesOf(list) {
  const paths = new Set(list.flatMap(({ imagePath, thumbPath }) => [imagePath, thumbPath]));
  return [...paths].map((path) => Paths.document.uri + path).sort();
}

async function restart() {
  useRecentsStore.setState({ records: [] });
  await clearTemporary();
  await restoreRecents();
}

beforeEach(async () => {
  disk.reset();
  album.reset();
  held.clear();
  await restart();
});

describe('from a photo to a frame', () => {
  test('fills the panel upright', async () => {
    const frame = await renderFrame(await openPng(quarters(1000, 600)), WHOLE_PICTURE, sign);
    expect(frame.bytes.length).toBe(30_000);
    expect(cornerInks(frame)).toEqual([BLACK, WHITE, YELLOW, RED]);
  });

  test('turns a quarter clockwise each time', async () => {
    const picture = await openPng(quarters(1000, 600));
    let crop = WHOLE_PICTURE;
    for (const expected of [
      [YELLOW, BLACK, RED, WHITE],
      [RED, YELLOW, WHITE, BLACK],
      [WHITE, RED, BLACK, YELLOW],
    ]) {
      crop = turned(crop);
      expect(cornerInks(await renderFrame(picture, crop, sign))).toEqual(expected);
    }
  });

  test.each([
    [1001, 603],
    [77, 131],
  ])('keeps a crop at the far corner of %i × %i inside the picture', async (width, height) => {
    const picture = await openPng(quarters(width, height));
    const frame = await renderFrame(picture, { x: 1, y: 1, scale: 3, rotation: 1 }, sign);
    expect([...new Set(frame.shown.indices)]).toEqual([RED]);
  });

  test('keeps a large JPEG as a JPEG, and a PNG of that size lossless', async () => {
    const pixels = quarters(1200, 900);
    const picture = await open(pixels, encode(pixels, 90).data);
    expect(picture).toMatchObject({ format: 'jpeg', width: 1200, height: 900 });
    expect(hex(disk.files.get(picture.uri).subarray(0, 3))).toBe('ffd8ff');
    expect((await openPng(pixels)).format).toBe('png');
  });

  test('halves a PNG over 8 MP by averaging, so fine stripes do not alias', async () => {
    const picture = await openPng(paint(3401, 2400, (x) => sign.palette[x % 2]));
    expect(picture).toMatchObject({ width: 1700, height: 1200 });
    expect(colorAt(decodeFile(picture.uri), 425, 600)).toEqual([128, 128, 128, 255]);
  });

  test('reduces a panorama that is too long for one texture', async () => {
    expect(await openPng(quarters(16_400, 40))).toMatchObject({ width: 8200, height: 20 });
  });

  test('leaves nothing but the working copy, and releases every bitmap', async () => {
    const picture = await openPng(coffee);
    await renderFrame(picture, WHOLE_PICTURE, sign);
    expect(temporaryFiles()).toEqual([picture.uri]);
    expect([held.size, diskCache.size]).toEqual([0, 0]);
    deleteTemporary(picture.uri);
    expect(temporaryFiles()).toEqual([]);
  });

  test('clears what a crash left, and spares cached artwork', async () => {
    await openPng(quarters(40, 30));
    for (const folder of ['temporary', 'Camera', 'ImagePicker']) putInCache(`${folder}/left`, Uint8Array.of(1));
    const artwork = putInCache('artwork/kept', Uint8Array.of(1));
    await clearTemporary();
    expect(temporaryFiles()).toEqual([artwork]);
  });
});

describe('a photo that cannot be opened', () => {
  const text = Uint8Array.from(Buffer.from('not a picture'));

  test.each([
    ['unreadable', 400, 300, 'This file is not a picture that the app can read. Choose a JPEG, PNG, WebP or HEIC.'],
    ['over 250 MP', 25_001, 10_000, 'This picture is too large: 251 megapixels. The limit is 250.'],
  ])('says why when it is %s, and is deleted', async (_, width, height, message) => {
    expect(await messageOf(open({ width, height }, text))).toBe(message);
    expect(temporaryFiles()).toEqual([]);
  });

  test('blames a full disk, not the photo', async () => {
    disk.room = 1;
    expect(await messageOf(openPng(quarters(40, 30)))).toMatch(/^Storage is full\./);
    expect(temporaryFiles()).toEqual([]);
    expect(held.size).toBe(0);
  });
});

describe('saving to the album', () => {
  async function shown(view, model) {
    const picture = await openPng(coffee);
    return { view, picture, frames: new FrameSource(picture), crop: { ...WHOLE_PICTURE, scale: 1.3 }, model };
  }

  test.each(deviceModels)('a saved dither for $name casts back to the identical frame', async (model) => {
    const preview = await shown('effect', model);
    expect(await saveToAlbum(preview)).toBe('saved');
    expect(temporaryFiles()).toEqual([preview.picture.uri]);
    const again = await renderFrame(await open(fromPng(album.saved[0]), album.saved[0]), WHOLE_PICTURE, model);
    expect(hex(again.bytes)).toBe(hex((await preview.frames.require(preview.crop, model)).bytes));
  });

  test('saves the original as the crop, at full sharpness', async () => {
    const picture = await openPng(quarters(1000, 600));
    await saveToAlbum({ view: 'original', picture, crop: WHOLE_PICTURE, model: sign });
    const { width, height } = fromPng(album.saved[0]);
    expect([width, height]).toEqual([800, 600]);
    expect(temporaryFiles()).toEqual([picture.uri]);
  });

  test('saves nothing without permission', async () => {
    album.answer = 'denied';
    expect(await saveToAlbum(await shown('effect', sign))).toBe('denied');
    expect(album.saved).toEqual([]);
  });

  test('leaves no half-written file on a full disk', async () => {
    const preview = await shown('effect', sign);
    await preview.frames.require(preview.crop, sign);
    disk.room = 0;
    await expect(saveToAlbum(preview)).rejects.toThrow('ENOSPC');
    expect(temporaryFiles()).toEqual([preview.picture.uri]);
  });
});

describe('recent casts', () => {
  const strip = deviceModels.find(({ modelId }) => modelId === 'sign-2.9-bw');

  async function cast() {
    const picture = await openPng(quarters(40, 30));
    await recordCast(picture, FROM_ALBUM, WHOLE_PICTURE, strip);
    deleteTemporary(picture.uri);
    return records()[0];
  }

  test('a record gives the same frame after a restart', async () => {
    const crop = { x: 0.4, y: 0.6, scale: 1.5, rotation: 3 };
    const picture = await openPng(coffee);
    const first = await renderFrame(picture, crop, sign);
    await recordCast(picture, FROM_ALBUM, crop, sign);
    await restart();
    const [record] = records();
    deleteTemporary(pictureOf(record).uri);
    expect(hex((await renderFrame(pictureOf(record), record.cropJson, sign)).bytes)).toBe(hex(first.bytes));
    const { width, height } = decodeFile(Paths.document.uri + record.thumbPath);
    expect([width, height]).toEqual([288, 216]);
  });

  test('keeps the newest 50, and removes the files of the rest', async () => {
    const made = [];
    for (let count = 0; count < 52; count++) made.unshift(await cast());
    expect(records()).toEqual(made.slice(0, 50));
    expect(keptImages()).toEqual(imagesOf(made.slice(0, 50)));
    expect(temporaryFiles()).toEqual([]);
    await clearRecords();
    expect([records(), keptImages()]).toEqual([[], []]);
  });

  test('repeat casts share a picture until the last of them is deleted', async () => {
    const first = await cast();
    await recordCast(pictureOf(first), FROM_ALBUM, WHOLE_PICTURE, strip);
    expect(keptImages()).toHaveLength(3);
    await deleteRecord(first.id);
    expect(keptImages()).toEqual(imagesOf(records()));
    await deleteRecord(records()[0].id);
    expect(keptImages()).toEqual([]);
  });

  test.each([
    ['the picture', 0],
    ['the rendered thumbnail', 1],
    ['the kept thumbnail', 2],
    ['the list', 3],
  ])('a disk that fills at %s keeps the old list', async (_, room) => {
    const old = [await cast()];
    const picture = await openPng(quarters(40, 30));
    disk.room = room;
    await expect(recordCast(picture, FROM_ALBUM, WHOLE_PICTURE, strip)).rejects.toThrow('ENOSPC');
    expect(records()).toEqual(old);
    expect(keptImages()).toEqual(imagesOf(old));
    expect(temporaryFiles()).toEqual([picture.uri]);
    await restart();
    expect(records()).toEqual(old);
  });
});
