import { FILLING_CROP, turned, visibleRect, zoomed } from '@/features/imaging/crop';
import { filled, framingOfRecord, recipeFor, reframed } from '@/features/imaging/framing';

const size = (width, height) => ({ width, height });
const [CASE, STRIP, SIGN] = [size(240, 416), size(296, 128), size(400, 300)];
const PHOTO = { look: 'photo', fit: 'high', margin: 'white' };
const framedOn = ({ width, height }, fields) =>
  framingOfRecord({ ...PHOTO, ...FILLING_CROP, shape: width / height, ...fields });

test.each([
  ['high', SIGN, { left: 0, top: 50 }],
  ['centred', SIGN, { left: 0, top: 125 }],
  ['top', SIGN, { left: 0, top: 0 }],
  ['high', size(300, 400), { left: 125, top: 0 }],
])('an unframed picture that lies %s on %j starts at %j', (fit, panel, { left, top }) => {
  const square = size(1000, 1000);
  const rect = visibleRect(recipeFor({ ...PHOTO, fit }, square, panel), square, panel);
  expect(rect).toMatchObject({ left: expect.closeTo(left), top: expect.closeTo(top) });
});

test('a bare code keeps its border when turned, pinched out, or reopened and shown whole again', () => {
  const code = size(300, 100);
  let framing = framingOfRecord(recipeFor({ ...PHOTO, fit: 'bordered' }, code, CASE));
  const after = (change) => {
    framing = reframed(framing, change(recipeFor(framing, code, CASE)), CASE);
    return recipeFor(framing, code, CASE).fit;
  };
  const pinchOut = (crop) => zoomed(crop, 0.01, { x: 9, y: 9 }, code, CASE);
  const fit = (crop) => ({ ...crop, fit: 'whole' });
  expect([turned, filled, fit, filled, pinchOut].map(after).join()).toBe('bordered,cropped,bordered,cropped,bordered');
});

test('on another shape, a framing takes in more of the picture before any margin', () => {
  const picture = size(2000, 2000);
  const recipe = recipeFor(framedOn(CASE, { x: 0.1, y: 0.3, scale: 4 }), picture, STRIP);
  const [top, width, height] = [350, 1156.25, 500].map((value) => expect.closeTo(value));
  expect(visibleRect(recipe, picture, STRIP)).toEqual({ left: 0, top, width, height });
});
