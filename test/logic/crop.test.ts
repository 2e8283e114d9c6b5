import { deviceModels } from '@/features/devices/models';
import {
  dragged,
  FILLING_CROP,
  magnification,
  shownRect,
  turned,
  visibleRect,
  WHOLE,
  zoomed,
} from '@/features/imaging/crop';
import { refitted } from '@/features/imaging/refit';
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

  test('whatever the gestures, the picture is unstretched, and any margin is even and on one axis', () => {
    check(pictures, targets, crops, gestures, (picture, viewport, crop, moves) => {
      for (const move of moves) {
        if (move === 'turn') crop = turned(crop);
        else if (move.focus) crop = zoomed(crop, move.factor, move.focus, picture, viewport);
        else crop = dragged(crop, move.dx, move.dy, picture, viewport);
        const rect = visibleRect(crop, picture, viewport);
        const [across, down] = [rect.width - picture.width, rect.height - picture.height];
        expect(Math.min(across, down)).toBeLessThan(EPSILON);
        if (crop.scale >= 1) expectInside(rect, picture, EPSILON);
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

describe('on a panel of another shape', () => {
  const CASE = { width: 240, height: 416 };
  const STRIP = { width: 296, height: 128 };
  const SIGN = { width: 400, height: 300 };
  const recipeFor = (panel, fields) => ({
    ...FILLING_CROP,
    shape: panel.width / panel.height,
    look: 'photo',
    ...fields,
  });

  test('all that was framed stays in view, unless the shapes are close and it is no text', () => {
    check(pictures, targets, targets, crops, fc.constantFrom('photo', 'text'), (picture, from, to, crop, look) => {
      const recipe = recipeFor(from, { ...crop, look });
      const framed = shownRect(recipe, picture, from);
      const shown = shownRect(refitted(recipe, picture, to), picture, to);
      const kept = (start, length) =>
        (Math.min(framed[start] + framed[length], shown[start] + shown[length]) -
          Math.max(framed[start], shown[start])) /
        framed[length];
      const least = look === 'text' || crop.scale < 1 ? 1 : 0.8;
      expect(Math.min(kept('left', 'width'), kept('top', 'height'))).toBeGreaterThan(least - EPSILON);
    });
  });

  test('it takes in more of the picture before any margin', () => {
    const picture = { width: 2000, height: 2000 };
    const recipe = refitted(recipeFor(CASE, { x: 0.1, y: 0.3, scale: 4 }), picture, STRIP);
    const [top, width, height] = [350, 1156.25, 500].map((value) => expect.closeTo(value));
    expect(visibleRect(recipe, picture, STRIP)).toEqual({ left: 0, top, width, height });
  });

  test('a close shape is filled, but a whole picture stays whole', () => {
    const [picture, larger] = [
      { width: 1170, height: 2028 },
      { width: 528, height: 768 },
    ];
    expect(refitted(recipeFor(CASE), picture, larger).scale).toBe(1);
    expect(refitted(recipeFor(CASE, { scale: WHOLE }), picture, larger).scale).toBe(WHOLE);
  });

  test.each([
    ['a wide photo turned for a case is upright on a sign', SIGN, CASE, SIGN, 1, 0],
    ['a tall photo turned for a sign is upright on a case', CASE, SIGN, CASE, 3, 0],
    ['a wide photo stays turned on another case', SIGN, CASE, { width: 528, height: 768 }, 1, 1],
    ['a turn that did not suit the shape stays', CASE, CASE, SIGN, 1, 1],
    ['a half turn stays', SIGN, CASE, SIGN, 2, 2],
  ])('%s', (_, picture, from, to, rotation, expected) => {
    expect(refitted(recipeFor(from, { rotation }), picture, to).rotation).toBe(expected);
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

  test('it ends at the target size, less any margin, turned as asked', () => {
    check(pictures, crops, targets, (picture, crop, target) => {
      const { steps, size } = follow(picture, crop, target);
      if (crop.scale >= 1) expect(size).toEqual(target);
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
