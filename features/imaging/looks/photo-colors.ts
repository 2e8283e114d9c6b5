// This maps a photo's colours to those that a panel's inks can mix. docs/pictures.md gives the reasons.
import type { InkSet } from '@/features/devices/inks';
import { OPAQUE } from '../pixels';
import { levelsOfLight, linearOfByte } from '../srgb';

/**
 * Blue that can only be grey is lightened, or a noon sky would be night. On a grey panel it gets less, since only its
 * tone parts it from a wall.
 */
const BLUE_LIFTS = { bw_gray: 0.3, color4: 0.7 };
/** Navy, below this level, stays dark. */
const NAVY = 70;
/** Pale dots read as specks below the second share, and by the first they are gone. */
const [NO_DOTS, ENOUGH_DOTS] = [0.015, 0.045];

const STEPS = 2048;
const LEVELS = levelsOfLight(STEPS);

type Recolor = (red: number, green: number, blue: number) => number;

const ramp = (value: number, from: number, to: number): number =>
  value <= from ? 0 : value >= to ? 1 : (value - from) / (to - from);
const unchanged: Recolor = (r, g, b) => OPAQUE | (b << 16) | (g << 8) | r;
const ofLight: Recolor = (r, g, b) =>
  unchanged(LEVELS[(r * STEPS + 0.5) | 0], LEVELS[(g * STEPS + 0.5) | 0], LEVELS[(b * STEPS + 0.5) | 0]);

/** Splits a warm colour into shares of white, yellow and red dots, with no more of them than fit. */
function warmMixer({ palette, colorMode }: InkSet): Recolor {
  const [[yellowR, yellowG], [redR, redG]] = [2, 3].map((ink) => palette[ink].map((level) => linearOfByte[level]));
  const [yellowLight, redLight] = [0.2126 * yellowR + 0.7152 * yellowG, 0.2126 * redR + 0.7152 * redG];
  const area = redR * yellowG - redG * yellowR;
  return (r, g, b) => {
    let white = linearOfByte[b];
    const overR = linearOfByte[r] - white;
    const overG = linearOfByte[g] - white;
    let yellow = (overG * redR - overR * redG) / area;
    let red = (overR * yellowG - overG * yellowR) / area;
    if (red < 0) {
      // Green has no ink, so yellow carries its light.
      yellow += (red * redLight) / yellowLight;
      red = 0;
    }
    if (yellow < 0) yellow = 0;

    const colored = yellow * yellowLight + red * redLight;
    // With no dark ink but red, a warm shadow's few white dots pass their light to its other inks.
    if (white < ENOUGH_DOTS && colorMode === 'color4') {
      const lost = white * (1 - ramp(white, NO_DOTS, ENOUGH_DOTS));
      const more = lost < colored ? 1 + lost / colored : 2;
      white -= lost;
      yellow *= more * ramp((white + lost + colored) / yellowLight, NO_DOTS, ENOUGH_DOTS);
      red *= more;
    }
    // If it is too bright for the inks, a red darkens. Others keep their light, a strong one by yellow, a soft one by white.
    const all = white + yellow + red;
    if (all > 1) {
      const light = white + yellow * yellowLight + red * redLight;
      const paled = 1 - ((yellow + red) * (1 - light)) / (all - light);
      const kept = 1 / all + (1 - 1 / all) * ramp(g / r, 0.2, 0.45);
      white = (white + (paled - white) * ramp(white, ENOUGH_DOTS, 0.25)) * kept;
      yellow = (1 - white) * ramp((light * kept - white) / (1 - white), redLight, yellowLight);
      red = 1 - white - yellow;
    }
    return ofLight(white + yellow * yellowR + red * redR, white + yellow * yellowG + red * redG, white);
  };
}

const inBlackAndWhite: Recolor = (r, g, b) => {
  let light = 0.2126 * linearOfByte[r] + 0.7152 * linearOfByte[g] + 0.0722 * linearOfByte[b];
  // No other ink can draw a shadow here, so fewer dots must do.
  light *= ramp(light * 2, NO_DOTS, ENOUGH_DOTS);
  return ofLight(light, light, light);
};

function recolorFor(inks: InkSet): Recolor {
  const { colorMode, palette } = inks;
  const mix = colorMode !== 'bw_gray' ? warmMixer(inks) : palette.length === 2 ? inBlackAndWhite : unchanged;
  if (colorMode === 'color6') return (r, g, b) => (r > g && g >= b ? mix : unchanged)(r, g, b);
  const blueLift = BLUE_LIFTS[colorMode] / 255;
  return (r, g, b) => {
    if (b <= g && r >= g) return mix(r, g, b);
    let level = 0.2126 * r + 0.7152 * g + 0.0722 * b;
    if (b <= g) {
      // Green becomes a yellow as light and as strong.
      const top = Math.min(255, level + 0.0722 * (g - b)) | 0;
      return mix(top, top, Math.max(0, top - g + b));
    }
    if (b > r) level += (r - g < g - b ? 2 * (b - g) : b - r) * blueLift * ramp(level, 0, NAVY) ** 2 * (255 - level);
    // Blue cancels only half as much red, so that a violet pink stays pink.
    const redness = Math.max(0, r - (g + b) / 2);
    const grey = (level - 0.2126 * redness) | 0;
    return mix(Math.min(255, (grey + redness) | 0), grey, grey);
  };
}

/** It is indexed by colour, five bits a channel with red lowest, and filled as colours turn up, since a photo has few. */
export interface ColorTable {
  known: Int32Array;
  learn(color: number): number;
}

export function colorTableFor(inks: InkSet): ColorTable {
  const known = new Int32Array(1 << 15);
  const recolor = recolorFor(inks);
  return {
    known,
    learn: (color) =>
      (known[color] = recolor(((color & 31) * 33) >> 2, (((color >> 5) & 31) * 33) >> 2, ((color >> 10) * 33) >> 2)),
  };
}
