import { deviceModels } from '@/features/devices/models';
import { dragged, magnification, turned, visibleRect, WHOLE_PICTURE, zoomed } from '@/features/imaging/crop';
import { planCrop } from '@/features/imaging/source/edit-plan';
import * as fc from 'fast-check';

const EPSILON = 1e-6;
const check = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 3000 });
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

  test('whatever the gestures, the picture fills the frame, unstretched', () => {
    check(pictures, targets, crops, gestures, (picture, frame, crop, moves) => {
      for (const move of moves) {
        if (move === 'turn') crop = turned(crop);
        else if (move.focus) crop = zoomed(crop, move.factor, move.focus, picture, frame);
        else crop = dragged(crop, move.dx, move.dy, picture, frame);
        const rect = visibleRect(crop, picture, frame);
        expectInside(rect, picture, EPSILON);
        const onShow = turnedSize(rect, crop.rotation);
        const points = magnification(crop, picture, frame);
        expect(Math.hypot(onShow.width * points - frame.width, onShow.height * points - frame.height)).toBeLessThan(
          EPSILON,
        );
      }
    });
  });

  const picture = { width: 1600, height: 1600 };
  const frame = { width: 400, height: 400 };

  test.each([
    [0, 380, 390],
    [1, 390, 420],
    [2, 420, 410],
    [3, 410, 380],
  ])('after %d turns the picture follows the finger', (rotation, left, top) => {
    const rect = visibleRect(dragged({ ...WHOLE_PICTURE, scale: 2, rotation }, 10, 5, picture, frame), picture, frame);
    expect(rect).toMatchObject({ left: expect.closeTo(left), top: expect.closeTo(top) });
  });

  test('a pinch keeps its point under the fingers', () => {
    const rect = visibleRect(zoomed(WHOLE_PICTURE, 2, { x: 100, y: 300 }, picture, frame), picture, frame);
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

  test('it ends at the target size, turned as asked', () => {
    check(pictures, crops, targets, (picture, crop, target) => {
      const { steps, size } = follow(picture, crop, target);
      expect(size).toEqual(target);
      expect(steps.reduce((degrees, step) => degrees + (step.rotate ?? 0), 0)).toBe(crop.rotation * 90);
    });
  });

  test('it cuts what the frame shows, within two dots of the panel', () => {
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
      const rect = visibleRect(crop, picture, target);
      const worst = Math.max(...Object.keys(rect).map((key) => Math.abs(kept[key] - rect[key])));
      expect(worst * magnification(crop, picture, target)).toBeLessThanOrEqual(2);
    });
  });

  test.each(modelSizes)("a picture at the model's $width×$height needs no step", (size) => {
    expect(planCrop(size, WHOLE_PICTURE, size)).toEqual([]);
  });
});
