import { deviceModels } from '@/features/devices/models';
import { dragged, FILLING_CROP, magnification, shownRect, turned, visibleRect, zoomed } from '@/features/imaging/crop';
import { planCrop } from '@/features/imaging/source/edit-plan';
import * as fc from 'fast-check';

const EPSILON = 1e-6;
const check = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 600 });
// Evenly spread, where fc.double would crowd around zero.
const between = (least, most) => fc.integer({ min: least * 1000, max: most * 1000 }).map((value) => value / 1000);

const modelSizes = deviceModels.map(({ widthPx, heightPx }) => ({ width: widthPx, height: heightPx }));
const targets = fc.constantFrom(...modelSizes);
const side = fc.oneof(
  fc.integer({ min: 1, max: 40 }),
  fc.integer({ min: 41, max: 4000 }),
  fc.integer({ min: 41, max: 16_000 }),
);
const pictures = fc.record({ width: side, height: side });
const crops = fc.record({
  fit: fc.constantFrom('cropped', 'cropped', 'whole'),
  x: between(-1, 2),
  y: between(-1, 2),
  scale: fc.oneof(fc.constant(1), between(0, 10)),
  rotation: fc.nat(3),
});
const turnedSize = ({ width, height }, turns) => (turns % 2 ? { width: height, height: width } : { width, height });

function expectInside({ left, top, width, height }, size, allowance = 0) {
  expect(Math.min(width, height)).toBeGreaterThan(0);
  expect(Math.min(left, top, size.width - left - width, size.height - top - height) + allowance).toBeGreaterThanOrEqual(
    0,
  );
}

describe('crop', () => {
  const gestures = fc.array(
    fc.oneof(
      fc.record({ dx: between(-2000, 2000), dy: between(-2000, 2000) }),
      fc.record({ factor: between(0.05, 6), focus: fc.record({ x: between(-50, 800), y: between(-50, 800) }) }),
      fc.constant('turn'),
    ),
  );

  test('whatever the gestures, the picture is unstretched, and any margin is even and on one axis', () => {
    check(pictures, targets, crops, gestures, (picture, viewport, crop, moves) => {
      for (const move of moves) {
        if (move === 'turn') crop = turned(crop);
        else if (move.focus) crop = zoomed(crop, move.factor, move.focus, picture, viewport);
        else crop = dragged(crop, move.dx, move.dy, picture, viewport);
        const rect = visibleRect(crop, picture, viewport);
        const [across, down] = [rect.width - picture.width, rect.height - picture.height];
        expect(Math.min(across, down)).toBeLessThan(EPSILON);
        if (crop.fit === 'cropped' && crop.scale >= 1) expectInside(rect, picture, EPSILON);
        if (across > 0) expect(rect.left).toBeCloseTo(-across / 2);
        if (down > 0) expect(rect.top).toBeCloseTo(-down / 2);
        const onShow = turnedSize(rect, crop.rotation);
        const points = magnification(crop, picture, viewport);
        expect(
          Math.hypot(onShow.width * points - viewport.width, onShow.height * points - viewport.height),
        ).toBeLessThan(EPSILON);
      }
    });
  });

  const picture = { width: 1600, height: 1600 };
  const viewport = { width: 400, height: 400 };

  test.each([
    [0, 380, 390],
    [1, 390, 420],
    [2, 420, 410],
    [3, 410, 380],
  ])('after %d turns the picture follows the finger', (rotation, left, top) => {
    const rect = visibleRect(
      dragged({ ...FILLING_CROP, scale: 2, rotation }, 10, 5, picture, viewport),
      picture,
      viewport,
    );
    expect(rect).toMatchObject({ left: expect.closeTo(left), top: expect.closeTo(top) });
  });

  test('pinching out ends at the whole picture, which stays whole when turned or dragged', () => {
    check(pictures, targets, crops, (picture, viewport, crop) => {
      const whole = zoomed(crop, 1e-6, { x: 10, y: 10 }, picture, viewport);
      for (const after of [whole, turned(whole), turned(dragged(whole, 50, 50, picture, viewport))])
        expectInside({ left: 0, top: 0, ...picture }, shownRect(after, picture, viewport), EPSILON);
    });
  });

  test('a pinch keeps its point under the fingers', () => {
    const rect = visibleRect(zoomed(FILLING_CROP, 2, { x: 100, y: 300 }, picture, viewport), picture, viewport);
    expect(rect).toEqual({ left: expect.closeTo(200), top: expect.closeTo(600), width: 800, height: 800 });
  });
});

describe('planCrop', () => {
  function follow(picture, crop, target) {
    let size = picture;
    const steps = planCrop(picture, crop, target).map((edit) => {
      const before = size;
      size = turnedSize(edit.crop ?? edit.resize ?? size, (edit.rotate ?? 0) / 90);
      return { ...edit, before };
    });
    return { steps, size };
  }

  test('every step is in whole pixels and inside the image', () => {
    check(pictures, crops, targets, (picture, crop, target) => {
      for (const step of follow(picture, crop, target).steps) {
        expect(
          Object.values({ ...step.crop, ...step.resize }).every((value) => Number.isInteger(value) && value >= 0),
        ).toBe(true);
        if (step.crop) expectInside(step.crop, step.before);
      }
    });
  });

  test('no step shrinks by more than half', () => {
    check(pictures, crops, targets, (picture, crop, target) => {
      for (const { resize, before } of follow(picture, crop, target).steps.filter((step) => step.resize))
        expect(Math.max(before.width / resize.width, before.height / resize.height)).toBeLessThanOrEqual(2);
    });
  });

  test.each([
    [500, [400, 200, 100]],
    [390, [400, 200, 100]],
    [1100, [550, 400, 200, 100]],
  ])('from %i to 100, the uneven step comes early and is never close to a half', (side, sides) => {
    const steps = planCrop({ width: side, height: side }, FILLING_CROP, { width: 100, height: 100 });
    expect(steps.map(({ resize }) => resize.width)).toEqual(sides);
  });

  test('it ends at the target size, less any margin, turned as asked', () => {
    check(pictures, crops, targets, (picture, crop, target) => {
      const { steps, size } = follow(picture, crop, target);
      if (crop.fit === 'cropped' && crop.scale >= 1) expect(size).toEqual(target);
      expect(Math.min(target.width - size.width, target.height - size.height)).toBe(0);
      expect(steps.reduce((degrees, step) => degrees + (step.rotate ?? 0), 0)).toBe(crop.rotation * 90);
    });
  });

  test('it cuts what the viewport shows, within two dots of the panel', () => {
    check(pictures, crops, targets, (picture, crop, target) => {
      let kept = { left: 0, top: 0, ...picture };
      for (const { crop: cut, before } of follow(picture, crop, target).steps.filter((step) => step.crop)) {
        const [across, down] = [kept.width / before.width, kept.height / before.height];
        kept = {
          left: kept.left + cut.left * across,
          top: kept.top + cut.top * down,
          width: cut.width * across,
          height: cut.height * down,
        };
      }
      const rect = shownRect(crop, picture, target);
      const worst = Math.max(...Object.keys(rect).map((key) => Math.abs(kept[key] - rect[key])));
      expect(worst * magnification(crop, picture, target)).toBeLessThanOrEqual(2);
    });
  });

  test.each(modelSizes)("a picture at the model's $width×$height needs no step", (size) => {
    expect(planCrop(size, FILLING_CROP, size)).toEqual([]);
  });
});
