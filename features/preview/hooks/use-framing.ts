import type { DeviceModel } from '@/features/devices/types';
import { panelSize } from '@/features/imaging/crop';
import { recipeFor, reframed, wholeOrFilling, type Framing } from '@/features/imaging/framing';
import type { Crop, Look, Recipe } from '@/features/imaging/recipe';
import type { Size } from '@/features/imaging/types';
import { useLayoutEffect, useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

export interface FramingEditor {
  /** For the model on show. */
  recipe: Recipe;
  /** The crop on screen, which gestures change on the UI thread. */
  live: SharedValue<Crop>;
  reframe(crop: Crop): void;
  toggleWhole(): void;
  setLook(look: Look): void;
  /** Fixes what is on screen this instant, and gives its recipe for any model. */
  capture(): (model: DeviceModel) => Recipe;
}

/** While `isCasting`, a model that answers in place of the previewed one shows what it was sent. */
export function useFraming(picture: Size, initial: Framing, model: DeviceModel, isCasting: boolean): FramingEditor {
  const [framing, setFraming] = useState(initial);
  const panel = useMemo(() => panelSize(model), [model]);
  const [captured, setCaptured] = useState(panel);
  const previewed = isCasting ? captured : panel;
  const recipe = useMemo(() => recipeFor(framing, picture, panel, previewed), [framing, picture, panel, previewed]);
  const live = useSharedValue<Crop>(recipe);
  useLayoutEffect(() => live.set(recipe), [live, recipe]);

  function reframe(crop: Crop): Framing {
    const next = reframed(framing, crop, picture, panel);
    live.set(recipeFor(next, picture, panel));
    setFraming(next);
    return next;
  }

  return {
    recipe,
    live,
    reframe,
    toggleWhole: () => setFraming((old) => wholeOrFilling(old, picture, panel)),
    setLook: (look) => setFraming((old) => ({ ...old, look })),
    capture() {
      // A gesture's end may still be on its way from the UI thread.
      const onScreen = reframe(live.get());
      setCaptured(panel);
      return (device) => recipeFor(onScreen, picture, panelSize(device), panel);
    },
  };
}
