// The promise that what is on screen is what is sent, on the editor that Preview uses.
import './phone';

import { deviceModels } from '@/features/devices/models';
import { dragged, panelSize, shownRect, turned, zoomed } from '@/features/imaging/crop';
import { filled, framingOfRecord, recipeFor } from '@/features/imaging/framing';
import { cropKey, looks, recipeSchema } from '@/features/imaging/recipe';
import { useFraming } from '@/features/preview/hooks/use-framing';
import { act, renderHook } from '@testing-library/react-native';
import * as fc from 'fast-check';
import * as v from 'valibot';

const between = (min, max) => fc.integer({ min, max });
const models = fc.constantFrom(...deviceModels);
const spots = fc.record({ x: between(0, 128), y: between(0, 128) });
const steps = fc.oneof(
  fc.record({ drag: fc.tuple(between(-300, 300), between(-300, 300)) }),
  fc.record({ percent: between(30, 300), spot: spots }),
  fc.record({ doubleTap: spots }),
  fc.constantFrom({ turn: true }, { fit: true }, { fill: true }),
  fc.record({ look: fc.constantFrom(...looks) }),
  fc.record({ model: models }),
  fc.record({ answers: models }),
  fc.record({ recent: fc.nat() }),
);
const pictures = fc.record({ width: between(20, 4000), height: between(20, 4000) });
const contentAreas = [{ rect: { left: 0.1, top: 0.1, width: 0.7, height: 0.6 }, from: 0.05, to: 0.95 }];
const openings = fc.oneof(
  fc.record({ fit: fc.constantFrom('high', 'centred', 'top', 'whole', 'bordered') }),
  fc.constant({ fit: 'whole', contentAreas }),
);

function holds(outer, inner) {
  const gaps = [inner.left - outer.left, inner.top - outer.top];
  return Math.min(...gaps, outer.width - inner.width - gaps[0], outer.height - inner.height - gaps[1]) > -1e-6;
}

function play(picture, defaults, moves) {
  const first = { look: 'photo', margin: 'white', ...defaults };
  let model = deviceModels[0];
  const open = (framing) => renderHook(() => useFraming(picture, framing, model));
  let preview = open(first);
  const editor = () => preview.result.current;
  const inView = (recipe = editor().recipe, on = model) => shownRect(recipe, picture, panelSize(on));
  const records = [];
  /** The last framing that the owner made: where, and what it showed. */
  let framed;
  const noteFraming = (recipe = editor().recipe, on = model) => (framed = { recipe, rect: inView(recipe, on) });

  for (const { drag, percent, spot, doubleTap, turn, fit, fill, look, model: chosen, answers, recent } of moves) {
    const [before, panel] = [editor().recipe, panelSize(model)];
    if (look) act(() => editor().setLook(look));
    else if (chosen) model = chosen;
    else if (answers) {
      let recipeOn;
      act(() => void (recipeOn = editor().capture()));
      const sent = recipeOn(answers);
      expect(holds(inView(sent, answers), noteFraming(before).rect)).toBe(true);
      expect(sent).toMatchObject({ look: before.look, rotation: before.rotation });
      records.push([v.parse(recipeSchema, JSON.parse(JSON.stringify(sent))), answers]);
      model = answers;
      preview.rerender();
      expect(editor().recipe).toEqual(sent);
    } else if (recent !== undefined) {
      if (records.length === 0) continue;
      const [recipe, castTo] = records[recent % records.length];
      preview.unmount();
      preview = open(framingOfRecord(recipe));
      noteFraming(recipe, castTo);
    } else {
      act(() => {
        if (doubleTap) editor().toggleZoom(doubleTap, panel);
        else if (drag) editor().reframe(dragged(before, ...drag, picture, panel));
        else if (percent) editor().reframe(zoomed(before, percent / 100, spot, picture, panel));
        else editor().reframe(turn ? turned(before) : fill ? filled(before) : { ...before, fit: 'whole' });
      });
      noteFraming();
      if (fit && before.fit === 'cropped') expect({ ...filled(editor().recipe) }).toEqual(before);
    }
    preview.rerender();

    const { recipe, live } = editor();
    expect(cropKey(live.get())).toBe(cropKey(recipe));
    if (!framed) expect(cropKey(recipe)).toBe(cropKey(recipeFor(first, picture, panelSize(model))));
    else if (framed.recipe.shape === recipe.shape) expect(cropKey(recipe)).toBe(cropKey(framed.recipe));
    else expect(holds(inView(), framed.rect)).toBe(true);
  }
  preview.unmount();
}

test('over any drags, looks, models, casts and recents, the device gets all that was on screen, and Preview then shows that', () => {
  fc.assert(fc.property(pictures, openings, fc.array(steps, { maxLength: 16 }), play), {
    seed: 20_270_124,
    numRuns: Number(process.env.PROPERTY_RUNS ?? 400),
  });
});
