// Which part of a picture each panel gets. docs/pictures.md gives the four rules.
import { BORDERED, FILLING_CROP, fits, shownRect, visibleRect, WHOLE } from './crop';
import type { Crop, Recipe } from './recipe';
import type { Size } from './types';

/** Between shapes this close, filling the other loses at most a fifth of what was on screen. */
const SIMILAR = 1.25;
/** The share of a filling picture's spare height that is cut from its top. Heads are high in photos. */
const SPARE_ABOVE = { top: 0, high: 0.2, centred: 0.5 };

type ShapedCrop = Omit<Recipe, 'look' | 'margin'>;

export interface Opening extends Pick<Recipe, 'look' | 'margin'> {
  /** How the picture lies on a panel until its owner frames it. */
  fit: keyof typeof SPARE_ABOVE | 'whole' | 'bordered';
}

export interface Framing extends Opening {
  /** The owner's own crops, one a shape and the latest first. `closer` is the one that they left for the whole picture. */
  owned?: readonly (ShapedCrop & { closer?: Crop })[];
}

const shapeOf = ({ width, height }: Size): number => width / height;
const leaning = (shape: number): number => Math.sign(shape - 1);
const ownedOn = ({ owned }: Framing, panel: Size) => owned?.find(({ shape }) => shape === shapeOf(panel));
const wholeScale = ({ fit }: Opening): number => (fit === 'bordered' ? BORDERED : WHOLE);

export function framingOfRecord({ look, margin, ...crop }: Recipe): Framing {
  return { look, margin, fit: crop.scale === BORDERED ? 'bordered' : 'whole', owned: [crop] };
}

function afresh(opening: Opening, picture: Size, panel: Size): Crop {
  const { fit, look } = opening;
  if (fit === 'whole' || fit === 'bordered' || (look === 'text' && fit !== 'top'))
    return { ...FILLING_CROP, scale: wholeScale(opening) };
  const shown = visibleRect(FILLING_CROP, picture, panel).height / picture.height;
  return { ...FILLING_CROP, y: shown / 2 + (1 - shown) * SPARE_ABOVE[fit] };
}

/** A quarter turn that made the picture suit the crop's shape is undone if `panel` does not lean that way. */
function keptInView(crop: ShapedCrop, picture: Size, panel: Size): Crop {
  const wasTurnedToSuit = crop.rotation % 2 === 1 && leaning(shapeOf(picture)) * leaning(crop.shape) < 0;
  const rotation = wasTurnedToSuit && leaning(shapeOf(panel)) !== leaning(crop.shape) ? 0 : crop.rotation;
  if (crop.scale <= WHOLE) return { ...crop, rotation };
  const kept = shownRect(crop, picture, { width: crop.shape, height: 1 });
  return {
    x: (kept.left + kept.width / 2) / picture.width,
    y: (kept.top + kept.height / 2) / picture.height,
    scale: fits(picture, panel, rotation).filling / fits(kept, panel, rotation).whole,
    rotation,
  };
}

function cropFor(framing: Framing, picture: Size, panel: Size, previewed: Size): Crop {
  const own = ownedOn(framing, panel);
  if (own) return own;
  const latest = framing.owned?.[0];
  const onScreen =
    ownedOn(framing, previewed) ??
    (latest ? keptInView(latest, picture, previewed) : afresh(framing, picture, previewed));
  const unlikeness = Math.max(shapeOf(panel) / shapeOf(previewed), shapeOf(previewed) / shapeOf(panel));
  if (unlikeness === 1) return onScreen;
  if (!latest && unlikeness <= SIMILAR) return afresh(framing, picture, panel);
  return keptInView({ ...onScreen, shape: shapeOf(previewed) }, picture, panel);
}

/** `previewed` is the panel that was on screen, when a cast finds another. */
export function recipeFor(framing: Framing, picture: Size, panel: Size, previewed: Size = panel): Recipe {
  const { x, y, scale, rotation } = cropFor(framing, picture, panel, previewed);
  return { x, y, scale, rotation, shape: shapeOf(panel), look: framing.look, margin: framing.margin };
}

function showsTheSame(a: Crop, b: Crop, picture: Size, panel: Size): boolean {
  const [first, second] = [a, b].map((crop) => Object.values(visibleRect(crop, picture, panel)));
  return a.rotation === b.rotation && first.every((pixels, at) => Math.abs(pixels - second[at]) < 1e-6);
}

/** After a drag, zoom or turn to `crop`. One that changes nothing, as against an edge, frames nothing. */
export function reframed(framing: Framing, crop: Crop, picture: Size, panel: Size): Framing {
  const before = recipeFor(framing, picture, panel);
  const shape = shapeOf(panel);
  const after = { ...crop, shape, scale: crop.scale <= WHOLE ? wholeScale(framing) : crop.scale };
  if (showsTheSame(before, after, picture, panel)) return framing;
  const closer = before.scale >= 1 ? before : ownedOn(framing, panel)?.closer;
  const others = framing.owned?.filter((other) => other.shape !== shape) ?? [];
  return { ...framing, owned: [{ ...after, closer }, ...others] };
}

/** From a filling crop to the whole picture, and from any margin back to the last filling crop. */
export function wholeOrFilling(framing: Framing, picture: Size, panel: Size): Framing {
  const shown = recipeFor(framing, picture, panel);
  const filling = ownedOn(framing, panel)?.closer ?? { ...shown, scale: 1 };
  const crop = shown.scale < 1 ? { ...filling, rotation: shown.rotation } : { ...shown, scale: WHOLE };
  return reframed(framing, crop, picture, panel);
}
