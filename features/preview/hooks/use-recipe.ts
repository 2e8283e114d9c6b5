import { panelSize } from '@/features/imaging/crop';
import type { DeviceModel } from '@/features/devices/types';
import { cropKey, recipeKey, type Look, type Recipe } from '@/features/imaging/recipe';
import { refitted } from '@/features/imaging/refit';
import type { Size } from '@/features/imaging/types';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

export interface RecipeEditor {
  /** For the model on show. */
  recipe: Recipe;
  /** The framing on screen, which gestures change on the UI thread. Its look may be behind. */
  live: SharedValue<Recipe>;
  /** Takes the framing that a gesture ended on. */
  settle(framing: Recipe): void;
  reframe(edit: (framing: Recipe) => Recipe): void;
  setLook(look: Look): void;
  /** Fixes what is on screen this instant, and gives its recipe for any model. */
  capture(): (model: DeviceModel) => Recipe;
}

/** It keeps the recipe as the owner left it, so that trying another model and coming back changes nothing. */
export function useRecipe(picture: Size, initial: Recipe, model: DeviceModel): RecipeEditor {
  const [framed, setFramed] = useState(initial);
  const { width, height } = panelSize(model);
  const recipe = useMemo(() => refitted(framed, picture, { width, height }), [framed, picture, width, height]);
  const live = useSharedValue(recipe);

  const showRefitted = useEffectEvent(() => live.set(recipe));
  useEffect(() => showRefitted(), [width, height]);

  function settle(framing: Recipe): void {
    setFramed((old) => {
      const next = { ...framing, look: old.look };
      // A drag against an edge changes nothing, and must not make the preview blink.
      return recipeKey(next) === recipeKey(old) ? old : next;
    });
  }

  return {
    recipe,
    live,
    settle,
    reframe(edit) {
      const framing = edit(live.get());
      live.set(framing);
      settle(framing);
    },
    setLook: (look) => setFramed({ ...recipe, look }),
    capture() {
      // A gesture's end may still be on its way from the UI thread.
      const onScreen = live.get();
      const captured = cropKey(onScreen) === cropKey(recipe) ? framed : { ...onScreen, look: framed.look };
      setFramed(captured);
      return (device) => refitted(captured, picture, panelSize(device));
    },
  };
}
