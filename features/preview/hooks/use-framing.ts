import { useCastStore } from '@/features/cast/stores/cast-store';
import type { DeviceModel } from '@/features/devices/types';
import { magnification, panelSize, constrained, zoomedTo } from '@/features/imaging/crop';
import { recipeFor, reframed, type Framing } from '@/features/imaging/framing';
import { recipeKey, type Crop, type Look, type Recipe } from '@/features/imaging/recipe';
import type { Point, Size } from '@/features/imaging/types';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { createStore, useStore } from 'zustand';

const DOUBLE_TAP_ZOOM = 2.5;
/** A picture that is this much closer than it was counts as zoomed in. */
const ZOOMED_IN = 1.25;

export interface FramingEditor {
  /** It is the recipe for the model on show. */
  recipe: Recipe;
  /** Gestures change this crop on the UI thread. */
  live: SharedValue<Crop>;
  reframe(crop: Crop): void;
  /** Zooms in on a spot of the viewport, or goes back if the picture is zoomed in already. */
  toggleZoom(spot: Point, viewport: Size): void;
  setLook(look: Look): void;
  /** Makes what is on screen the picture's framing, and gives its recipe for any model. */
  capture(): (model: DeviceModel) => Recipe;
}

export function useFraming(picture: Size, initial: Framing, model: DeviceModel): FramingEditor {
  // A store can be read between two taps that come before the next render.
  const [store] = useState(() => createStore(() => initial));
  const panel = panelSize(model);
  const key = recipeKey(recipeFor(useStore(store), picture, panel));
  const recipe = useMemo((): Recipe => JSON.parse(key), [key]);
  const live = useSharedValue<Crop>(recipe);
  useLayoutEffect(() => live.set(recipe), [live, recipe]);
  const beforeZoom = useRef<Framing>({ ...initial, crop: undefined });

  /** What is being cast must stay on screen, so a touch that comes after Cast Now changes nothing. */
  function edit(change: Partial<Framing>): void {
    if (!useCastStore.getState().session) store.setState(change);
    live.set(recipeFor(store.getState(), picture, panel));
  }
  const reframe = (crop: Crop): void => edit(reframed(store.getState(), crop, panel));

  return {
    recipe,
    live,
    reframe,
    toggleZoom(spot, viewport) {
      const shown = live.get();
      const wider = { ...recipeFor(beforeZoom.current, picture, panel), rotation: shown.rotation };
      if (magnification(shown, picture, panel) > magnification(wider, picture, panel) * ZOOMED_IN)
        return reframe(wider);
      beforeZoom.current = reframed(initial, shown, panel);
      reframe(constrained(zoomedTo(shown, DOUBLE_TAP_ZOOM, spot, picture, viewport), picture, viewport));
    },
    setLook: (look) => edit({ look }),
    capture() {
      // A gesture's end may still be on its way from the UI thread.
      reframe(live.get());
      const onScreen = store.getState();
      return (device) => recipeFor(onScreen, picture, panelSize(device));
    },
  };
}
