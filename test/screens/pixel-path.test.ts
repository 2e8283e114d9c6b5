import './phone-nfc';

import { deviceModels, findModel } from '@/features/devices/models';
import { ownersModels, restoreDeviceSettings } from '@/features/devices/stores/device-store';
import { FILLING_CROP, panelSize, turned } from '@/features/imaging/crop';
import { makeFrame } from '@/features/imaging/frame';
import { FrameSource } from '@/features/imaging/frame-source';
import { framingOfRecord, recipeFor } from '@/features/imaging/framing';
import { lumaOf, asRgba32 } from '@/features/imaging/pixels';
import { describePictureError, importPhoto, importPicture } from '@/features/imaging/source/import-picture';
import { pixelSourceOf } from '@/features/imaging/source/pixel-source';
import { choosePictureDefaults } from '@/features/imaging/analysis/defaults';
import { writeThumbnail } from '@/features/imaging/thumbnail';
import { uploadsFor } from '@/features/nfc/driver/upload-plan';
import { usePreviewedFrame } from '@/features/preview/hooks/use-previewed-frame';
import { saveToAlbum } from '@/features/preview/utils/save-to-album';
import {
  clearRecords,
  deleteRecord,
  openRecord,
  recordCast,
  restoreRecents,
  useRecentsStore,
} from '@/features/recents/stores/recents-store';
import { clearTemporary, deleteTemporary } from '@/services/files';
import { pickPhoto } from '@/services/pick-photo';
import { act, renderHook } from '@testing-library/react-native';
import { encode } from 'jpeg-js';
import { decodeFile, held } from '../fakes/bitmap';
import { disk, Paths, putInCache } from '../fakes/file-system';
import { diskCache } from '../fakes/image';
import { ImageManipulator } from '../fakes/image-manipulator';
import { picker } from '../fakes/image-picker';
import { album } from '../fakes/media-library';
import { forgetMemory } from '../fakes/zustand';
import { restoreFixture } from '../support/stored-fixture';
import { colorAt, colorsIn, coverFit, fromPng, paint, readPicture, toPng } from '../support/raster';

jest.useFakeTimers({ advanceTimers: true });

const [BLACK, WHITE, YELLOW, RED] = [0, 1, 2, 3];
const sign = findModel('sign-4.2-color4');
const FROM_ALBUM = { sourceType: 'album', sourceRef: null };
const FILLING = { ...FILLING_CROP, shape: 4 / 3, look: 'as-is', margin: 'white' };
const renderFrame = (picture, recipe, model) => new FrameSource(picture).frame(recipe, model);
const coffee = readPicture(`${__dirname}/../fixtures/photos/coffee.png`);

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
  forgetMemory();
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
    const frame = await renderFrame(await openPng(quarters(1000, 600)), FILLING, sign);
    expect(frame.bytes.length).toBe(30_000);
    expect(cornerInks(frame)).toEqual([BLACK, WHITE, YELLOW, RED]);
  });

  test('turns a quarter clockwise each time', async () => {
    const picture = await openPng(quarters(1000, 600));
    let crop = FILLING;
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
    const frame = await renderFrame(picture, { ...FILLING, x: 1, y: 1, scale: 3, rotation: 1 }, sign);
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

  test('every field of a recipe gives another frame, and another look decodes nothing again', async () => {
    const frames = new FrameSource(await openPng(coffee));
    let recipe = { ...FILLING, scale: 2 };
    const seen = new Set([hex((await frames.frame(recipe, sign)).bytes)]);
    const decodes = jest.spyOn(ImageManipulator, 'manipulate');
    const changes = [{ x: 0.4 }, { y: 0.4 }, { rotation: 1 }, { fit: 'whole' }, { margin: 'black' }, { look: 'text' }];
    for (const change of changes) {
      decodes.mockClear();
      recipe = { ...recipe, ...change };
      seen.add(hex((await frames.frame(recipe, sign)).bytes));
      expect(decodes).toHaveBeenCalledTimes(change.look ? 0 : 1);
    }
    expect(seen.size).toBe(changes.length + 1);
  });

  test.each([
    ['stops once it is unwanted', () => {}, 'rejected'],
    ['goes on for a cast that is waiting for it', (frames) => frames.frame(FILLING, sign), 'fulfilled'],
  ])('a frame %s', async (_, meanwhile, status) => {
    const [frames, preview] = [new FrameSource(await openPng(coffee)), new AbortController()];
    const frame = frames.frame(FILLING, sign, preview.signal);
    meanwhile(frames);
    preview.abort();
    expect(await Promise.allSettled([frame])).toMatchObject([{ status }]);
    expect((await frames.frame(FILLING, sign)).bytes).toHaveLength(30_000);
  });

  test('leaving Preview stops its dither', async () => {
    const [frames, onlooker] = [new FrameSource(await openPng(coffee)), new AbortController()];
    const { unmount } = renderHook(() => usePreviewedFrame(frames, FILLING, sign));
    const frame = frames.frame(FILLING, sign, onlooker.signal);
    onlooker.abort();
    unmount();
    await expect(frame.then(() => 'finished')).rejects.toThrow();
  });

  test('a previewed frame is compressed before anyone taps Cast Now', async () => {
    const frames = new FrameSource(await openPng(coffee));
    const { result } = renderHook(() => usePreviewedFrame(frames, FILLING, sign));
    await act(() => frames.frame(FILLING, sign));
    await jest.advanceTimersByTimeAsync(1000);
    expect(await Promise.race([uploadsFor(result.current.value), 'not yet'])).toBeInstanceOf(Array);
  });

  test('a look tapped while the crop is being read does not read it again, and a finished frame is kept', async () => {
    const frames = new FrameSource(await openPng(coffee));
    const [first, second] = [new AbortController(), new AbortController()];
    const decodes = jest.spyOn(ImageManipulator, 'manipulate').mockClear();
    const stopped = frames.frame({ ...FILLING, look: 'photo' }, sign, first.signal).catch(() => 'stopped');
    first.abort();
    const frame = await frames.frame(FILLING, sign, second.signal);
    second.abort();
    expect(await stopped).toBe('stopped');
    expect((await frames.frame(FILLING, sign)) === frame).toBe(true);
    expect(decodes).toHaveBeenCalledTimes(1);
  });

  test('leaves nothing but the working copy, and releases every bitmap', async () => {
    const picture = await openPng(coffee);
    await renderFrame(picture, FILLING, sign);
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
    ['unreadable', 400, 300, 'This file is not a picture that the app can read. Choose a JPEG, PNG or WebP.'],
    ['over 250 MP', 25_001, 10_000, 'This picture is too large: 251 megapixels. The limit is 250.'],
  ])('says why when it is %s, and is deleted', async (_, width, height, message) => {
    expect(await messageOf(open({ width, height }, text))).toBe(message);
    expect(temporaryFiles()).toEqual([]);
  });

  test('does not advise a HEIC in place of a HEIC', async () => {
    const heic = Uint8Array.from(Buffer.from('\0\0\0\x18ftypheic and nothing else'));
    expect(await messageOf(open({ width: 40, height: 30 }, heic))).toBe(
      'This HEIC picture cannot be read here. Choose a JPEG, PNG or WebP.',
    );
  });

  test.each([false, true])('blames a full disk, not the photo, if its silence is %s', async (hidesShortWrites) => {
    Object.assign(disk, { room: 1, hidesShortWrites });
    expect(await messageOf(openPng(quarters(40, 30)))).toMatch(/^Storage is full\./);
    expect(temporaryFiles()).toEqual([]);
    expect(held.size).toBe(0);
  });
});

describe('saving to the album', () => {
  async function shown(view, model, look = 'photo') {
    const picture = await openPng(coffee);
    return { view, picture, frames: new FrameSource(picture), recipe: { ...FILLING, scale: 1.3, look }, model };
  }

  test.each(deviceModels)('a saved dither for $name casts back to the identical frame', async (model) => {
    const preview = await shown('effect', model);
    expect(await saveToAlbum(preview)).toBe('saved');
    expect(temporaryFiles()).toEqual([preview.picture.uri]);
    const saved = await open(fromPng(album.saved[0]), album.saved[0]);
    const defaults = await choosePictureDefaults(pixelSourceOf(saved), [model]);
    const again = await renderFrame(saved, recipeFor(defaults, saved, panelSize(model)), model);
    expect(hex(again.bytes)).toBe(hex((await preview.frames.frame(preview.recipe, model)).bytes));
  });

  test('saves the original as the crop, at full sharpness', async () => {
    const picture = await openPng(quarters(1000, 600));
    await saveToAlbum({ view: 'original', frames: new FrameSource(picture), recipe: FILLING, model: sign });
    const { width, height } = fromPng(album.saved[0]);
    expect([width, height]).toEqual([800, 600]);
    expect(temporaryFiles()).toEqual([picture.uri]);
  });

  test.each([
    ['beside a whole picture', quarters(1500, 1500), 'whole', [1155, 866]],
    ['behind a transparent one', paint(800, 600, (x) => [255, 255, 255, x < 100 ? 0 : 255]), 'cropped', [800, 600]],
  ])('saves the original with its margin %s', async (_, pixels, fit, size) => {
    const picture = await openPng(pixels);
    const recipe = { ...FILLING, fit, margin: 'black' };
    await saveToAlbum({ view: 'original', frames: new FrameSource(picture), recipe, model: sign });
    const saved = fromPng(album.saved[0]);
    expect([saved.width, saved.height]).toEqual(size);
    expect(colorAt(saved, 50, saved.height - 50)).toEqual([0, 0, 0, 255]);
    expect(colorAt(saved, 750, 50)).toEqual([255, 255, 255, 255]);
    expect(temporaryFiles()).toEqual([picture.uri]);
  });

  test('saves pixel art that fills the frame with sharp pixels', async () => {
    const picture = await openPng(
      paint(16, 12, (x, y) => (((x >> 1) + (y >> 1)) % 2 ? [200, 40, 90] : [20, 160, 220])),
    );
    await saveToAlbum({ view: 'original', frames: new FrameSource(picture), recipe: FILLING, model: sign });
    expect(colorsIn(fromPng(album.saved[0]))).toHaveLength(2);
  });

  test('saves nothing without permission', async () => {
    album.answer = 'denied';
    expect(await saveToAlbum(await shown('effect', sign))).toBe('denied');
    expect(album.saved).toEqual([]);
  });

  test('leaves no half-written file on a full disk', async () => {
    const preview = await shown('effect', sign);
    await preview.frames.frame(preview.recipe, sign);
    disk.room = 0;
    await expect(saveToAlbum(preview)).rejects.toThrow('ENOSPC');
    expect(temporaryFiles()).toEqual([preview.picture.uri]);
  });
});

describe('recent casts', () => {
  const strip = deviceModels.find(({ modelId }) => modelId === 'sign-2.9-bw');

  let frame;
  beforeAll(async () => void (frame = await makeFrame(new Uint8Array(296 * 128), strip)));

  let width = 40;
  async function cast() {
    const picture = await openPng(quarters(++width, 30));
    await recordCast(picture, FROM_ALBUM, FILLING, frame);
    deleteTemporary(picture.uri);
    return records()[0];
  }

  test('a record gives the same frame after a restart, and its thumbnail is that frame', async () => {
    const recipe = { ...FILLING, x: 0.4, y: 0.6, scale: 0.8, rotation: 3, look: 'brighter', margin: 'black' };
    const picture = await openPng(coffee);
    const first = await renderFrame(picture, recipe, sign);
    await recordCast(picture, FROM_ALBUM, recipe, first);
    await restart();
    const [record] = records();
    const reopened = await openRecord(record);
    deleteTemporary(reopened.uri);
    expect(hex((await renderFrame(reopened, record.cropJson, sign)).bytes)).toBe(hex(first.bytes));
    const thumbnail = decodeFile(Paths.document.uri + record.thumbPath);
    expect([thumbnail.width, thumbnail.height]).toEqual([200, 150]);
    expect(colorAt(thumbnail, 5, 75)).toEqual([0, 0, 0, 255]);
  });

  async function reopenedFrom(format) {
    restoreFixture(format);
    await restart();
    await restoreDeviceSettings();
    const reopened = [];
    for (const record of records()) {
      const model = ownersModels().find(({ modelId }) => modelId === record.modelId);
      const picture = await openRecord(record);
      const recipe = recipeFor(framingOfRecord(record.cropJson), picture, panelSize(model));
      reopened.push({ record, recipe, render: () => renderFrame(picture, recipe, model) });
    }
    return reopened;
  }

  test('each record of format 1 opens with its own framing, as Drawing', async () => {
    const filling = { x: 0.5, y: 0.5, scale: 1, rotation: 0, look: 'as-is', margin: 'white' };
    expect((await reopenedFrom('format-1')).map(({ recipe }) => recipe)).toMatchObject([
      filling,
      { ...filling, x: 0.4, y: 0.6, scale: 2.5, rotation: 3 },
      { ...filling, rotation: 1 },
      filling,
    ]);
  });

  test('each record of format 2 looks like the thumbnail that version 1.1 made of it', async () => {
    const reopened = await reopenedFrom('format-2');
    expect(reopened).toHaveLength(3);
    const coarse = (pixels) =>
      [...asRgba32(coverFit(pixels, { width: pixels.width >> 4, height: pixels.height >> 4 }).data)].map(lumaOf);
    for (const { record, recipe, render } of reopened) {
      expect(recipe).toEqual(record.cropJson);
      const [then, now] = [Paths.document.uri + record.thumbPath, await writeThumbnail(await render())]
        .map(decodeFile)
        .map(coarse);
      expect(now.reduce((sum, level, at) => sum + Math.abs(level - then[at]), 0) / now.length).toBeLessThan(16);
    }
  });

  test('a picture is kept once, and as small from the artwork feed as from the album', async () => {
    const pixels = quarters(1200, 900);
    const { data } = encode(pixels, 90);
    const fromFeed = () => importPicture({ uri: putInCache('temporary/artwork', data), width: 1200, height: 900 });
    for (const picture of [await open(pixels, data), await fromFeed(), await fromFeed()])
      await recordCast(picture, FROM_ALBUM, FILLING, frame);
    expect(keptImages().filter((uri) => !uri.includes('thumb'))).toEqual([expect.stringMatching(/\.jpeg$/)]);
  });

  test('a list that Android cuts short in silence does not replace the whole one', async () => {
    const old = [await cast()];
    const picture = await openPng(quarters(40, 30));
    Object.assign(disk, { room: 4, hidesShortWrites: true });
    await expect(recordCast(picture, FROM_ALBUM, FILLING, frame)).rejects.toThrow('ENOSPC');
    await restart();
    expect(records()).toEqual(old);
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
    await recordCast(await openRecord(first), FROM_ALBUM, FILLING, frame);
    expect(keptImages()).toHaveLength(3);
    await deleteRecord(first);
    await restart();
    expect(keptImages()).toEqual(imagesOf(records()));
    await deleteRecord(records()[0]);
    await restart();
    expect(keptImages()).toEqual([]);
  });

  test.each([
    ['the picture', 0],
    ['the drawn thumbnail', 1],
    ['the compressed thumbnail', 2],
    ['the kept thumbnail', 3],
    ['the list', 4],
  ])('a disk that fills at %s keeps the old list', async (_, room) => {
    const old = [await cast()];
    const picture = await openPng(quarters(40, 30));
    disk.room = room;
    await expect(recordCast(picture, FROM_ALBUM, FILLING, frame)).rejects.toThrow('ENOSPC');
    expect(records()).toEqual(old);
    expect(keptImages()).toEqual(imagesOf(old));
    expect(temporaryFiles()).toEqual([picture.uri]);
    await restart();
    expect(records()).toEqual(old);
  });
});
