// Any code opens whole, and scans wherever its plain reduction does. `PROPERTY_RUNS=2000` runs it at length.
import { codesIn } from '@/bench/reading';
import { deviceModels } from '@/features/devices/models';
import { fitInside, panelSize, shownRect } from '@/features/imaging/crop';
import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { opened } from '../support/opened';
import { coverFit, inked, paint, resample } from '../support/raster';

const RUNS = Number(process.env.PROPERTY_RUNS ?? 40);
const TEXTS = {
  QRCode: ['HELLO', 'https://example.com/tickets/0123456789abcdef', 'WIFI:S:Home;P:correct horse;;'.repeat(4)],
  Aztec: ['M1DOE/JANE', 'M1DOE/JANE EABC123 ZRHLAXLX 0040 073Y043D0001 100'],
  DataMatrix: ['0123456789', 'Parcel 4471-9920 for the front desk'],
  PDF417: ['M1DOE/JANE EABC123'],
  Code128: ['98765432', 'A-4471'],
  EAN13: ['4006381333931'],
};

const wasm = readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const level = between(0, 255);
const lumaOf = ([r, g, b]) => 0.2126 * r + 0.7152 * g + 0.0722 * b;
const tone = fc.oneof(fc.tuple(level, level, level), fc.constantFrom([0, 0, 0], [255, 255, 255]));
const codes = fc.record({
  content: fc.constantFrom(...Object.entries(TEXTS).flatMap(([format, texts]) => texts.map((text) => [format, text]))),
  tones: fc.tuple(tone, tone).filter(([a, b]) => Math.abs(lumaOf(a) - lumaOf(b)) >= 70),
  isInverted: fc.constantFrom(false, false, false, true),
  border: fc.constantFrom(0, 0, 1, 4),
  /** Pixels to a module, or else the code has exactly this width, which is a panel's. */
  size: fc.oneof(
    between(20, 90).map((tenths) => ({ module: tenths / 10 })),
    fc.constantFrom({ width: 200 }, { width: 240 }),
  ),
  isSoft: fc.boolean(),
  model: fc.constantFrom(...deviceModels.filter(({ widthPx }) => widthPx <= 400)),
});

async function draw({ content: [format, text], tones, isInverted, border, size, isSoft }) {
  const { symbol } = await writeBarcode(text, { format, addQuietZones: false, addHRT: false });
  const [ink, background] = [...tones].sort((a, b) => (lumaOf(a) - lumaOf(b)) * (isInverted ? -1 : 1));
  const [columns, rows] = [symbol.width + border * 2, (symbol.height > 1 ? symbol.height : 40) + border * 2];
  const module = Math.max(2, size.module ?? size.width / columns);
  const sharp = (scale) =>
    paint(Math.round(columns * scale), Math.round(rows * scale), (x, y) => {
      const [column, row] = [x, y].map((at) => Math.floor((at + 0.5) / scale) - border);
      const isInside = column >= 0 && row >= 0 && column < symbol.width && row < rows - border * 2;
      return isInside && symbol.data[(row % symbol.height) * symbol.width + column] === 0 ? ink : background;
    });
  return isSoft
    ? resample(sharp(2), { width: Math.round(columns * module), height: Math.round(rows * module) })
    : sharp(module);
}

test(
  `over ${RUNS} codes of any format, tones and size, each opens whole, and scans if its plain reduction does`,
  async () => {
    let scanned = 0;
    await fc.assert(
      fc.asyncProperty(codes, async (code) => {
        const picture = await draw(code);
        const panel = panelSize(code.model);
        const { recipe, frame } = await opened(picture, code.model);
        const { width, height } = shownRect(recipe, picture, panel);
        expect([width, height].map(Math.round)).toEqual([picture.width, picture.height]);

        const fitted = fitInside(picture, panel);
        const plain = coverFit(picture, { width: Math.round(fitted.width), height: Math.round(fitted.height) });
        if (!(await codesIn(plain)).includes(code.content[1])) return;
        scanned++;
        expect(await codesIn(inked(frame.shown))).toContain(code.content[1]);
      }),
      { seed: 20_270_124, numRuns: RUNS, endOnFailure: true },
    );
    expect(scanned).toBeGreaterThan(RUNS / 2);
  },
  Math.max(120_000, RUNS * 2000),
);
