import { colorAt, fromPng } from '@/test/support/raster';
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { launch } from './support/app';

let app: Awaited<ReturnType<typeof launch>>;
before(async () => void (app = await launch()));
after(() => app.close());

/** Runs in the page. A wide webcam that sees red at its far left, and yellow at its far right. */
function installWebcam() {
  navigator.mediaDevices.getUserMedia = async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 360 });
    const pen = canvas.getContext('2d')!;
    setInterval(() => {
      for (const [fillStyle, left] of [
        ['red', 0],
        ['black', 80],
        ['yellow', 560],
      ] as const)
        Object.assign(pen, { fillStyle }).fillRect(left, 0, 640, 360);
    }, 50);
    return canvas.captureStream();
  };
}

function endsOf(pixels) {
  return [10, pixels.width - 10].map((x) => {
    const [red, green] = colorAt(pixels, x, pixels.height >> 1);
    return red < 128 ? 'black' : green < 128 ? 'red' : 'yellow';
  });
}

for (const [lens, ends] of Object.entries({ back: ['red', 'yellow'], front: ['yellow', 'red'] })) {
  test(`a shot with the ${lens} camera is what the viewfinder showed`, async () => {
    const owner = await app.open('/', {}, (page) => page.addInitScript(installWebcam));
    await owner.tap('Camera');
    if (lens === 'front') await owner.tap('Use the front camera');
    await owner.page.waitForFunction(() => document.querySelector('video')?.currentTime! > 0.3);
    assert.deepEqual(endsOf(fromPng(await owner.page.getByTestId('viewfinder').screenshot())), ends);
    await owner.tap('Take photo');
    await owner.pixels('preview-effect');
    if (await owner.button('Fit the whole picture').isVisible()) await owner.tap('Fit the whole picture');
    await owner.choose('Drawing');
    assert.deepEqual(endsOf(await owner.pixels('preview-effect')), ends);
    await owner.tap('Back');
    await owner.button('Take photo').click({ trial: true });
  });
}

test('a busy camera is not called denied', async () => {
  const owner = await app.open('/', {}, (page) =>
    page.addInitScript(() => {
      navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('In use', 'NotReadableError'));
    }),
  );
  await owner.tap('Camera');
  await owner.sees('The camera did not start');
});
