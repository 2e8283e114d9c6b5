// The promise that no look erases a mark. `PROPERTY_RUNS=3000` runs it at length.
import { deviceModels } from '@/features/devices/models';
import { frameFromPixels } from '@/features/imaging/frame-from-pixels';
import { Resvg } from '@resvg/resvg-js';
import { differenceCiede2000 } from 'culori';
import * as fc from 'fast-check';
import { colorAt, resample } from '../support/raster';

const RUNS = Number(process.env.PROPERTY_RUNS ?? 80);
/** In CIEDE2000. Colours this far apart are plainly two. */
const VISIBLE = 20;
const FONTS = ['400Regular', '700Bold'].map((face) =>
  require.resolve(`@expo-google-fonts/space-mono/${face}/SpaceMono_${face}.ttf`),
);

const asColor = ([r, g, b]) => ({ mode: 'rgb', r: r / 255, g: g / 255, b: b / 255 });
const difference = differenceCiede2000();
const isVisible = (a, b) => difference(asColor(a), asColor(b)) >= VISIBLE;

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const level = between(0, 255);
const color = fc.oneof(
  fc.tuple(level, level, level),
  level.map((grey) => [grey, grey, grey]),
  fc.constantFrom([255, 255, 255], [0, 0, 0], [220, 30, 30], [255, 200, 0]),
);
const line = fc.record({
  text: fc.constantFrom('GATE B24', 'Happy', 'ILT', '80%', 'wolf, e@', 'O'),
  color,
  /** As a share of the row's height. */
  size: between(8, 85),
  weight: fc.constantFrom(400, 700, 900),
});
/** Each row is lettering on the page, on a card, or on a label that lies on a card. */
const row = fc.record({
  cards: fc.array(color, { maxLength: 2 }),
  lines: fc.array(line, { minLength: 1, maxLength: 2 }),
});
const scenes = fc.record({
  model: fc.constantFrom(...deviceModels),
  page: color,
  /** How much lighter the page is at its foot. */
  gradient: fc.constantFrom(0, 0, 30, -30),
  rows: fc.array(row, { minLength: 1, maxLength: 3 }),
  zoom: fc.constantFrom(1, 1, 2, 4, 8),
  at: fc.tuple(between(0, 100), between(0, 100)),
  /** Source pixels to a dot. Under 1, a small picture is enlarged and its edges are soft. */
  detail: fc.constantFrom(2, 2, 1, 0.5, 0.25),
});

/** The scene as the panel gets it. In the mask, red numbers each background and each line of lettering, and green is 255 on lettering. */
function render({ model: { widthPx: width, heightPx: height }, page, gradient, rows, zoom, at, detail }, isMask) {
  const rowHeight = height / rows.length;
  const fill = (rgb, id, isLetters = false) => `rgb(${isMask ? [id * 10, isLetters ? 255 : 0, 0] : rgb})`;
  const shapes = rows.flatMap(({ cards, lines }, r) => [
    ...cards.map((rgb, depth) => {
      const inset = rowHeight * 0.04 * (depth + 1);
      return `<rect x="${inset}" y="${r * rowHeight + inset}" width="${width - inset * 2}" height="${rowHeight - inset * 2}"
        rx="${inset}" fill="${fill(rgb, depth === cards.length - 1 ? r * 3 + 1 : 20)}"/>`;
    }),
    ...lines.map(({ text, color, size, weight }, l) => {
      const em = Math.min((rowHeight * size) / 100 / lines.length, (width - rowHeight * 0.25) / text.length / 0.65);
      const paint = fill(color, r * 3 + 2 + l, true);
      return `<text x="${width / 2}" y="${(r + 0.1 + (0.8 * (l + 0.5)) / lines.length) * rowHeight + em * 0.3}"
        font-family="Space Mono" font-size="${em}" font-weight="${Math.min(700, weight)}" text-anchor="middle"
        fill="${paint}" stroke="${paint}" stroke-width="${weight > 700 ? em / 20 : 0}">${text}</text>`;
    }),
  ]);
  const view = [(width * (1 - 1 / zoom) * at[0]) / 100, (height * (1 - 1 / zoom) * at[1]) / 100];
  const foot = page.map((each) => Math.max(0, Math.min(255, each + gradient)));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width * detail}" height="${height * detail}"
    viewBox="${view} ${width / zoom} ${height / zoom}" preserveAspectRatio="none">
    <linearGradient id="page" x2="0" y2="1"><stop stop-color="${fill(page, 0)}"/>
    <stop offset="1" stop-color="${fill(foot, 0)}"/></linearGradient>
    <rect x="-9" y="-9" width="${width + 18}" height="${height + 18}" fill="url(#page)"/>${shapes.join('')}</svg>`;
  const image = new Resvg(svg, { font: { fontFiles: FONTS, loadSystemFonts: false } }).render();
  return resample({ width: image.width, height: image.height, data: image.pixels }, { width, height });
}

/** For each line: how many of its dots an eye can tell from the background beside them, and how many have that background's ink. */
function erasedIn(source, mask, { width, height, indices }) {
  const lines = new Map();
  const reach = 6;
  const isGround = (at) => [0, 1, -1, width, -width].every((step) => mask.data[(at + step) * 4 + 1] === 0);
  for (let y = reach; y < height - reach; y++) {
    for (let x = reach, at = y * width + x; x < width - reach; x++, at++) {
      if (mask.data[at * 4 + 1] < 240) continue;
      const id = Math.round(mask.data[at * 4] / 10);
      const row = Math.floor((id - 2) / 3);
      const background = [reach, -reach, reach * width, -reach * width, 3, -3]
        .map((step) => at + step)
        .find((near) => isGround(near) && [0, (row * 3 + 1) * 10].includes(mask.data[near * 4]));
      if (
        !background ||
        !isVisible(colorAt(source, x, y), colorAt(source, background % width, Math.floor(background / width)))
      )
        continue;
      const [dots, erased] = lines.get(id) ?? [0, 0];
      lines.set(id, [dots + 1, erased + Number(indices[at] === indices[background])]);
    }
  }
  return [...lines.values()];
}

test(
  `over ${RUNS} pages, lettering of any colour, weight and size takes another ink than its background`,
  async () => {
    let checked = 0;
    await fc.assert(
      fc.asyncProperty(scenes, async (scene) => {
        const source = render(scene, false);
        const { shown } = await frameFromPixels(source, { look: 'text', margin: 'white' }, scene.model);
        const lines = erasedIn(source, render(scene, true), shown);
        checked += lines.length;
        // A few dots where shapes meet can go either way.
        expect(lines.filter(([dots, erased]) => erased > 3 + dots * 0.03)).toEqual([]);
      }),
      { seed: 20_270_124, numRuns: RUNS, endOnFailure: true },
    );
    expect(checked).toBeGreaterThan(RUNS / 2);
  },
  Math.max(120_000, RUNS * 1000),
);
