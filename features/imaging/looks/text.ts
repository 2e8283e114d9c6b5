import type { DeviceModel } from '@/features/devices/types';
import { inBands, type Pace } from '@/utils/pace';
import { pixelsOf } from '../pixels';
import type { Pixels } from '../types';
import { CELL, measureCells, type Cells } from './text-cells';
import { textInksOf } from './text-inks';
import { chooseSides, DARK_GROUND, LIGHT_GROUND, type Sides } from './text-sides';

/** Of a cell's span: how far its threshold moves from the middle, so that thin strokes do not break. */
const STROKE_BIAS = 0.1;
const SHARPNESS = 0.2;
/** Bars are at least twice this long, and three or more of their edges lie within this of a cell. */
const BAR_REACH = 9;
const SAME_LIGHTNESS = 16;

/** Every pixel takes an ink outright, so that the dither leaves no speck. docs/pictures.md gives the rule. */
export async function textLook(source: Pixels, model: DeviceModel, pace?: Pace): Promise<Pixels> {
  const cells = await measureCells(source, pace);
  const sides = await chooseSides(cells, textInksOf(model), pace);
  const out = new Int32Array(cells.shades.length);
  await inBands(cells.rows, source.width * CELL, pace, (firstRow, endRow) => {
    for (let row = firstRow; row < endRow; row++) drawCells(cells, sides, row, out);
  });
  return pixelsOf(source, out);
}

function drawCells(cells: Cells, { dark, light, grounds }: Sides, row: number, out: Int32Array): void {
  const { width, stride, shades, darkest, lightest } = cells;
  const count = shades.length;
  const top = row * CELL * width;
  const bottom = Math.min(count, top + CELL * width);
  for (let cell = row * stride, left = 0; left < width; cell++, left += CELL) {
    const right = left + CELL < width ? left + CELL : width;
    const darkInk = dark[cell];
    const lightInk = light[cell];
    if (darkInk === lightInk) {
      for (let line = top; line < bottom; line += width)
        for (let at = line + left, end = line + right; at < end; at++) out[at] = darkInk;
      continue;
    }

    const span = lightest[cell] - darkest[cell];
    const middle = darkest[cell] + span / 2;
    const centre = top + width + left + 1;
    const isUpright = crossesBars(shades, centre, 1, width, middle);
    const isBars = isUpright || crossesBars(shades, centre, width, 1, middle);
    const leaning = grounds[cell] === LIGHT_GROUND ? 1 : grounds[cell] === DARK_GROUND ? -1 : 0;
    let threshold = middle + leaning * STROKE_BIAS * span;
    for (let line = top, y = row * CELL; line < bottom; line += width, y++) {
      const up = line > 0 ? -width : 0;
      const down = line + width < count ? width : 0;
      for (let x = left; x < right; x++) {
        const at = line + x;
        const shade = shades[at];
        const around =
          shades[at + up] + shades[at + down] + shades[x > 0 ? at - 1 : at] + shades[x + 1 < width ? at + 1 : at];
        // A bar's edge that falls inside a dot takes every other dot along it. Rounded, thin bars no longer scan.
        if (isBars) threshold = middle + ((isUpright ? y : x) & 1 ? span : -span) / 4;
        out[at] = shade + (shade * 4 - around) * SHARPNESS > threshold ? lightInk : darkInk;
      }
    }
  }
}

/** Whether steps of `across` from `centre` cross a barcode, whose bars run in steps of `along`. */
function crossesBars(shades: Int32Array, centre: number, across: number, along: number, middle: number): boolean {
  const reach = BAR_REACH * along;
  const most = (SAME_LIGHTNESS << 24) ** 2;
  let edges = 0;
  for (let at = centre - BAR_REACH * across, end = centre + BAR_REACH * across; at < end; at += across) {
    const shade = shades[at];
    const before = shade - shades[at - reach];
    const after = shade - shades[at + reach];
    // Past the picture's ends these are not numbers, which fails too.
    if (!(before * before <= most && after * after <= most)) return false;
    if (shade > middle !== shades[at + across] > middle) edges += 1;
  }
  return edges >= 3;
}
