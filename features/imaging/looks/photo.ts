import type { DeviceModel, Rgb } from '@/features/devices/types';
import { inBands, type Pace } from '@/utils/pace';
import { filledWords, OPAQUE, wordsOf } from '../pixels';
import { fromLinear, linearOfByte } from '../srgb';
import type { Pixels } from '../types';
import type { Tone } from './photo-tone';
import { meanSurroundings } from './surroundings';

/**
 * With no dark ink but black, a shadow is a few white dots: it needs more contrast to show a shape, and below `toe`
 * the dots would read as specks.
 */
const COARSE = { contrast: 1.05, shadowContrast: 2, toe: 52 };
const FINE = { contrast: 0.6, shadowContrast: 1, toe: 0 };
/** Differences much larger than this are edges already, and raising them would draw halos. */
const EDGE = 50;
/**
 * Blue that can only be grey is lightened, or a noon sky would be night. On a grey panel it gets less, since only its
 * tone parts it from a wall.
 */
const BLUE_LIFTS = { bw_gray: 0.4, color4: 0.7, color6: 0 };

/**
 * The dither drops its error at true black, and the first dot after that is red, the darkest colour. So the dark
 * strands of grey hair stop just short of black, which is kept for shadows that are deep all around.
 */
const ALMOST_BLACK_GREEN = 8;
const DEEP_SHADOW = 52;
/** For the same reason a dark grey gives up some red in the rows below true black, which would wear a red fringe. */
const FRINGE = { rows: 12, level: 90, greyRed: 6, cut: 0.5 };

/** The boost for each difference from the surroundings, from −255. */
const DETAIL = Array.from({ length: 511 }, (_, at) => (at - 255) / (1 + ((at - 255) / EDGE) ** 2));

interface Plan extends Pick<Tone, 'levels' | 'chromas'> {
  /** By luma. */
  contrasts: number[];
  blueLifts: number[];
  /** By level. */
  mostReds: number[];
  toe: number;
  lacksBlue: boolean;
  isWarmOnly: boolean;
}

interface Row {
  index: number;
  words: Int32Array;
  around: Uint8Array;
  /** Starts black. */
  out: Uint8ClampedArray;
  /** By column, carried from row to row. */
  lastBlackRows: number[];
}

/**
 * The most `u` that red and yellow dots can mix at each level. An orange beyond it would start true and then drift as
 * the dither's error ran to its bound.
 */
function mostRedsOf([, , yellow, red]: readonly Rgb[]): number[] {
  const most = new Array<number>(256).fill(255);
  if (!red) return most;
  for (let share = 0; share <= 1; share += 1 / 64) {
    const [r, g] = [0, 1].map(
      (at) => 255 * fromLinear(linearOfByte[red[at]] * (1 - share) + linearOfByte[yellow[at]] * share),
    );
    most.fill(r - g + 8, 0.2126 * r + 0.7874 * g);
  }
  return most;
}

function planFor({ levels, chromas }: Tone, { colorMode, palette }: DeviceModel): Plan {
  const { contrast, shadowContrast, toe } = colorMode === 'color4' || palette.length === 2 ? COARSE : FINE;
  return {
    levels,
    chromas,
    contrasts: levels.map((level) => contrast + shadowContrast * (1 - level / 255) ** 2),
    // Navy stays dark.
    blueLifts: levels.map((level) => (BLUE_LIFTS[colorMode] / 255) * Math.min(1, level / 70) ** 2),
    mostReds: mostRedsOf(colorMode === 'bw_gray' ? [] : palette),
    toe,
    lacksBlue: colorMode !== 'color6',
    isWarmOnly: colorMode === 'color4',
  };
}

/** Tone and local contrast, and only colours that the inks can make. docs/pictures.md gives the reasons. */
export async function photoLook(source: Pixels, tone: Tone, model: DeviceModel, pace?: Pace): Promise<Pixels> {
  const { width, height } = source;
  const words = wordsOf(source.data);
  const out = new Uint8ClampedArray(filledWords(words.length, OPAQUE).buffer);
  const plan = planFor(tone, model);
  const around = await meanSurroundings(source, tone.levels, pace);
  const columns = (width + 1) >> 1;
  // The dither starts with no error, as it does after black.
  const lastBlackRows = new Array<number>(width).fill(-1);
  await inBands(height, width, pace, (firstRow, endRow) => {
    for (let index = firstRow; index < endRow; index++) {
      const from = index * width;
      const row: Row = {
        index,
        words: words.subarray(from, from + width),
        around: around.subarray((index >> 1) * columns),
        out: out.subarray(from * 4),
        lastBlackRows,
      };
      developRow(row, plan);
    }
  });
  return { width, height, data: out };
}

/** As in the dither, colours are `y`, `u` (red − green) and `v` (blue − green), and the loop makes no call. */
function developRow({ index, words, around, out, lastBlackRows }: Row, plan: Plan): void {
  const { levels, chromas, contrasts, blueLifts, mostReds, toe, lacksBlue, isWarmOnly } = plan;
  // Red ink is dark, so it draws a red shadow well.
  const redShare = isWarmOnly ? 1 : 0;
  const fringeLevel = isWarmOnly ? FRINGE.level : 0;
  const { rows: fringeRows, greyRed, cut } = FRINGE;
  const detail = DETAIL;
  for (let x = 0, at = 0, width = words.length; x < width; x++, at += 4) {
    const word = words[x];
    const r = word & 255;
    const g = (word >> 8) & 255;
    const b = (word >> 16) & 255;
    const luma = (r * 54 + g * 183 + b * 19) >> 8;
    const chroma = chromas[luma];
    let u = (r - g) * chroma;
    let v = (b - g) * chroma;
    let y = levels[luma];
    const mean = around[x >> 1];
    y += detail[y - mean + 255] * contrasts[luma];

    if (v > 0 && lacksBlue) {
      if (v > u) y += (u < -v ? v + v : v - u) * blueLifts[luma] * (255 - y);
      u = v > u ? 0 : u - v;
      v = 0;
    } else if (u < 0 && isWarmOnly) {
      u = 0;
    }

    if (y <= toe - u * redShare || y <= 0) {
      if (isWarmOnly && mean > DEEP_SHADOW) out[at + 1] = ALMOST_BLACK_GREEN;
      else lastBlackRows[x] = index;
    } else if (y >= 255) {
      out[at] = out[at + 1] = out[at + 2] = 255;
    } else {
      if (y < fringeLevel && u < greyRed && index - lastBlackRows[x] < fringeRows) u = -y * cut;
      const mostRed = mostReds[y | 0];
      if (u > mostRed) u = mostRed;
      y -= 0.2126 * u + 0.0722 * v;
      out[at] = y + u;
      out[at + 1] = y;
      out[at + 2] = y + v;
    }
  }
}
