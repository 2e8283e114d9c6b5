import {
  BORDERED,
  dragged,
  FILLING_CROP,
  shownRect,
  turned,
  visibleRect,
  WHOLE,
  zoomed,
} from '@/features/imaging/crop';
import { framingOfRecord, recipeFor, reframed, wholeOrFilling } from '@/features/imaging/framing';
import { cropKey, looks } from '@/features/imaging/recipe';
import * as fc from 'fast-check';

const size = (width, height) => ({ width, height });
const PANELS = [size(240, 416), size(528, 768), size(296, 128), size(400, 300), size(200, 200)];
const [CASE, LARGE_CASE, STRIP, SIGN] = PANELS;
const PHOTO = { look: 'photo', fit: 'high', margin: 'white' };
const shapeOf = ({ width, height }) => width / height;
const framedOn = (panel, fields) => framingOfRecord({ ...PHOTO, ...FILLING_CROP, shape: shapeOf(panel), ...fields });

function holds(outer, inner) {
  const gaps = [inner.left - outer.left, inner.top - outer.top];
  return Math.min(...gaps, outer.width - inner.width - gaps[0], outer.height - inner.height - gaps[1]) > -1e-6;
}

test('the four rules hold over any drags, looks, models and casts', () => {
  const between = (min, max) => fc.integer({ min, max });
  const panels = fc.constantFrom(...PANELS);
  const steps = fc.oneof(
    fc.record({ drag: fc.tuple(between(-300, 300), between(-300, 300)) }),
    fc.record({ percent: between(30, 300) }),
    fc.constantFrom({ turn: true }, { toggle: true }),
    fc.record({ look: fc.constantFrom(...looks) }),
    fc.record({ model: panels }),
    fc.record({ answers: panels }),
  );
  const pictures = fc.record({ width: between(20, 4000), height: between(20, 4000) });
  const fits = fc.constantFrom('high', 'centred', 'top', 'whole', 'bordered');

  const run = (picture, fit, moves) => {
    let [framing, panel] = [{ ...PHOTO, fit }, CASE];
    const own = new Map();
    let lastFramed;
    const onShow = () => recipeFor(framing, picture, panel);
    const view = (recipe = onShow(), on = panel) => shownRect(recipe, picture, on);

    for (const { drag, percent, turn, toggle, look, model, answers } of moves) {
      const [before, seen] = [onShow(), view()];
      if (look) framing = { ...framing, look };
      else if (model) panel = model;
      else if (answers) {
        const sent = recipeFor(framing, picture, answers, panel);
        const isAlike = Math.abs(Math.log(shapeOf(answers) / shapeOf(panel))) <= Math.log(1.25);
        if (answers === panel) expect(sent).toEqual(before);
        else if (own.has(answers)) expect(cropKey(sent)).toBe(own.get(answers));
        else if (!lastFramed && before.scale === 1 && isAlike) expect(sent.scale).toBe(1);
        else expect(holds(view(sent, answers), seen)).toBe(true);
        expect(recipeFor(framingOfRecord(sent), picture, answers)).toEqual(sent);
        panel = answers;
      } else {
        if (toggle) framing = wholeOrFilling(framing, picture, panel);
        else if (turn) framing = reframed(framing, turned(before), picture, panel);
        else if (drag) framing = reframed(framing, dragged(before, ...drag, picture, panel), picture, panel);
        else framing = reframed(framing, zoomed(before, percent / 100, { x: 9, y: 9 }, picture, panel), picture, panel);
        const [from, to] = [before, onShow()].map((recipe) => visibleRect(recipe, picture, panel));
        if (turn || !holds(from, to) || !holds(to, from)) {
          own.set(panel, cropKey(onShow()));
          lastFramed = view();
        }
        if (toggle && before.scale >= 1)
          expect(recipeFor(wholeOrFilling(framing, picture, panel), picture, panel)).toEqual(before);
      }

      if (own.has(panel)) expect(cropKey(onShow())).toBe(own.get(panel));
      else if (lastFramed) expect(holds(view(), lastFramed)).toBe(true);
      else expect(onShow()).toEqual(recipeFor({ ...PHOTO, fit, look: framing.look }, picture, panel));
    }
  };
  fc.assert(fc.property(pictures, fits, fc.array(steps, { maxLength: 14 }), run), { seed: 1, numRuns: 1000 });
});

describe('an unframed picture', () => {
  const square = size(1000, 1000);

  test.each([
    ['high', SIGN, { left: 0, top: 50 }],
    ['centred', SIGN, { left: 0, top: 125 }],
    ['top', SIGN, { left: 0, top: 0 }],
    ['high', size(300, 400), { left: 125, top: 0 }],
  ])('that lies %s on %j starts at %j', (fit, panel, { left, top }) => {
    const rect = visibleRect(recipeFor({ ...PHOTO, fit }, square, panel), square, panel);
    expect(rect).toMatchObject({ left: expect.closeTo(left), top: expect.closeTo(top) });
  });

  test('is whole in Text, unless it is a scrolling screenshot', () => {
    const scales = ['high', 'top', 'bordered'].map((fit) => recipeFor({ fit, look: 'text' }, square, CASE).scale);
    expect(scales).toEqual([WHOLE, 1, BORDERED]);
  });
});

test('a bare code keeps its border when turned, pinched out, or reopened and shown whole again', () => {
  const code = size(300, 100);
  const first = recipeFor({ ...PHOTO, fit: 'bordered' }, code, CASE);
  let framing = reframed(framingOfRecord(first), turned(zoomed(first, 0.5, { x: 9, y: 9 }, code, CASE)), code, CASE);
  for (const scale of [BORDERED, 1, BORDERED]) {
    expect(recipeFor(framing, code, CASE)).toMatchObject({ scale, rotation: 1 });
    framing = wholeOrFilling(framing, code, CASE);
  }
});

test('a turn made on the whole picture is kept when the closer framing comes back', () => {
  const picture = size(2000, 2000);
  const whole = wholeOrFilling(framedOn(CASE, { x: 0.3, scale: 4 }), picture, CASE);
  const back = wholeOrFilling(reframed(whole, turned(recipeFor(whole, picture, CASE)), picture, CASE), picture, CASE);
  expect(recipeFor(back, picture, CASE)).toMatchObject({ x: 0.3, scale: 4, rotation: 1 });
});

describe('on a panel of another shape', () => {
  test('a framing takes in more of the picture before any margin', () => {
    const picture = size(2000, 2000);
    const recipe = recipeFor(framedOn(CASE, { x: 0.1, y: 0.3, scale: 4 }), picture, STRIP);
    const [top, width, height] = [350, 1156.25, 500].map((value) => expect.closeTo(value));
    expect(visibleRect(recipe, picture, STRIP)).toEqual({ left: 0, top, width, height });
  });

  test.each([
    ['a wide photo turned for a case is upright on a sign', SIGN, CASE, SIGN, 1, 0],
    ['a tall photo turned for a sign is upright on a case', CASE, SIGN, CASE, 3, 0],
    ['a wide photo stays turned on another case', SIGN, CASE, LARGE_CASE, 1, 1],
    ['a turn that did not suit the shape stays', CASE, CASE, SIGN, 1, 1],
    ['a half turn stays', SIGN, CASE, SIGN, 2, 2],
  ])('%s', (_, picture, from, to, rotation, expected) => {
    expect(recipeFor(framedOn(from, { rotation }), picture, to).rotation).toBe(expected);
  });
});
