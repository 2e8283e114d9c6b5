// This decides which part of a picture each panel gets. docs/pictures.md gives the three rules.
import { centreOf, FILLING_CROP, fits, constrained, shownRect, visibleRect } from './crop';
import type { Crop, Recipe } from './recipe';
import type { Rect, Size } from './types';

/** This share of a filling picture's spare height is cut from its top. Heads are high in photos. */
const SPARE_ABOVE = { top: 0, high: 0.2, centred: 0.5 };

type ShapedCrop = Omit<Recipe, 'look' | 'margin'>;

/** All of `rect` must show, and nothing above `from` or below `to` may. All are fractions of the screenshot. */
export interface ContentArea {
  rect: Rect;
  from: number;
  to: number;
}

export interface PictureDefaults extends Pick<Recipe, 'look' | 'margin'> {
  /** The picture lies like this on each panel until its owner frames it. */
  fit: keyof typeof SPARE_ABOVE | 'whole' | 'bordered';
  /** The first of these that suits a panel shows in place of the whole picture. */
  contentAreas?: ContentArea[];
}

export interface Framing extends PictureDefaults {
  /** This is the last crop that the owner made, with the shape that it was made on. */
  crop?: ShapedCrop;
}

const shapeOf = ({ width, height }: Size): number => width / height;

export function framingOfRecord({ look, margin, ...crop }: Recipe): Framing {
  return { look, margin, fit: crop.fit === 'bordered' ? 'bordered' : 'whole', crop };
}

/** Returns the closest crop that has all of `rect` in view. */
function cropAround(rect: Rect, rotation: number, picture: Size, panel: Size): Crop {
  return {
    fit: 'cropped',
    ...centreOf(rect, picture),
    scale: fits(picture, panel, rotation).filling / fits(rect, panel, rotation).whole,
    rotation,
  };
}

function firstCrop({ fit, contentAreas = [] }: PictureDefaults, picture: Size, panel: Size): Crop {
  const { width, height } = picture;
  const shareShown = (crop: Crop): number => visibleRect(crop, picture, panel).height / height;
  for (const { rect, from, to } of contentAreas) {
    const pixels = {
      left: rect.left * width,
      top: rect.top * height,
      width: rect.width * width,
      height: rect.height * height,
    };
    const crop = cropAround(pixels, 0, picture, panel);
    const half = shareShown(crop) / 2;
    if (half * 2 <= to - from + 1e-9)
      return constrained({ ...crop, y: Math.max(from + half, Math.min(to - half, crop.y)) }, picture, panel);
  }
  if (fit === 'whole' || fit === 'bordered') return { ...FILLING_CROP, fit };
  const shown = shareShown(FILLING_CROP);
  return { ...FILLING_CROP, y: shown / 2 + (1 - shown) * SPARE_ABOVE[fit] };
}

/** On another shape, all that a crop showed stays in view. */
function keptInView(crop: ShapedCrop, picture: Size, panel: Size): Crop {
  if (crop.fit !== 'cropped') return crop;
  const shown = shownRect(crop, picture, { width: crop.shape, height: 1 });
  return constrained(cropAround(shown, crop.rotation, picture, panel), picture, panel);
}

export function recipeFor(framing: Framing, picture: Size, panel: Size): Recipe {
  const { crop, look, margin } = framing;
  const shape = shapeOf(panel);
  const { fit, x, y, scale, rotation } = !crop
    ? firstCrop(framing, picture, panel)
    : crop.shape === shape
      ? crop
      : keptInView(crop, picture, panel);
  // A code with no border of its own is given one whenever it is whole.
  const isBordered = fit === 'whole' && framing.fit === 'bordered';
  return { fit: isBordered ? 'bordered' : fit, x, y, scale, rotation, shape, look, margin };
}

export function reframed(framing: Framing, { fit, x, y, scale, rotation }: Crop, panel: Size): Framing {
  return { ...framing, crop: { fit, x, y, scale, rotation, shape: shapeOf(panel) } };
}

/** Fill goes back to the crop that Fit left, or else closes in until there is no margin. */
export function filled(crop: Crop): Crop {
  return crop.fit === 'cropped' ? { ...crop, scale: Math.max(1, crop.scale) } : { ...crop, fit: 'cropped' };
}
