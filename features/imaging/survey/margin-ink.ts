import { lumaOf, rgbOf, wordsOf } from '../pixels';
import type { Recipe } from '../recipe';
import type { Pixels } from '../types';

/** Less than this share of a picture is a stray row or corner. */
const LEAST_TRANSPARENT = 0.01;
/** Below the middle, since a code that reaches the edge is half black and needs white beside it. */
const DARK_EDGE = 100;
const PALE = 200;
const DARK = 60;

interface Surround {
  margin: Recipe['margin'];
  isTransparent: boolean;
}

/** The ink that suits a picture's edge, or that its transparent parts need behind them. */
export function chooseMargin({ width, height, data }: Pixels): Surround {
  const words = wordsOf(data);
  let clear = 0;
  for (let at = 3, end = data.length; at < end; at += 4) if (data[at] < 250) clear += 1;
  if (clear >= words.length * LEAST_TRANSPARENT) {
    return { margin: vanishesOnWhite(words) ? 'black' : 'white', isTransparent: true };
  }

  let sum = 0;
  for (let x = 0; x < width; x++) sum += lumaOf(words[x]) + lumaOf(words[words.length - 1 - x]);
  for (let y = 0; y < height; y++) sum += lumaOf(words[y * width]) + lumaOf(words[(y + 1) * width - 1]);
  return { margin: sum / (width + height) / 2 < DARK_EDGE ? 'black' : 'white', isTransparent: false };
}

/** Goes by the outline, which is where content meets its ground: a white shirt inside a drawn figure needs none. */
function vanishesOnWhite(words: Int32Array): boolean {
  let [all, pale, dark] = [0, 0, 0];
  for (let at = 1; at + 1 < words.length; at++) {
    const alpha = words[at] >>> 24;
    if (alpha === 0 || (words[at - 1] & words[at] & words[at + 1]) >>> 24 === 255) continue;
    const [r, g, b] = rgbOf(words[at]);
    all += alpha;
    if (Math.min(r, g, b) >= PALE) pale += alpha;
    else if (Math.max(r, g, b) <= DARK) dark += alpha;
  }
  return pale > Math.max(dark, all * 0.15);
}
