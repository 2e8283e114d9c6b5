import type { ColorMode, DeviceModel, Flips, Layout, Rgb } from './types';

const FUDAN = 0xf0;
/** No real tag reports this maker, so none can be taken for a demo model. */
const DEMO_MAKER = 0xee;

export const CHUNK_BYTES = 250;

const grey = (level: number): Rgb => [level, level, level];

function inks(colorMode: ColorMode, ...palette: Rgb[]): Pick<DeviceModel, 'colorMode' | 'palette' | 'inkCodes'> {
  return { colorMode, palette, inkCodes: palette.map((_, index) => index) };
}

// Measured inks, scaled in linear light so that the panel's black is 0 and its white 255 (docs/devices.md).
const twoGreys = inks('bw_gray', grey(0), grey(255));
const fourGreys = inks('bw_gray', grey(0), grey(85), grey(170), grey(255));
const fourInks = inks('color4', grey(0), grey(255), [254, 195, 0], [204, 22, 0]);
const sixInks = inks('color6', grey(0), grey(255), [255, 245, 0], [170, 0, 0], [26, 96, 192], [62, 117, 64]);

const rows: Layout = { transpose: false, flipX: false, flipY: false };
const columns: Layout = { ...rows, transpose: true };
const mirrored = (layout: Layout): Layout => ({ ...layout, flipX: true });

function panel(
  modelId: string,
  name: string,
  [widthPx, heightPx]: [number, number],
  inkSet: ReturnType<typeof inks>,
  [maker, x, y]: [number, number, number],
  layout: Layout,
  refreshSeconds: number,
): DeviceModel {
  const reports = { maker, x, y };
  return { modelId, name, widthPx, heightPx, ...inkSet, chunkBytes: CHUNK_BYTES, refreshSeconds, layout, reports };
}

const tileInks = { ...sixInks, inkCodes: [0, 1, 2, 3, 5, 6] };

/** In the order that lists show them: cases first. */
export const deviceModels: readonly DeviceModel[] = [
  panel('case-3.7-color4', 'Case 3.7″', [240, 416], fourInks, [FUDAN, 0x1e0, 0x1a0], rows, 20),
  panel('case-4.0-color4', 'Case 4.0″', [528, 768], fourInks, [FUDAN, 0x600, 0x210], mirrored(columns), 25),
  panel('sign-4.2-color4', 'Sign 4.2″', [400, 300], fourInks, [FUDAN, 0x258, 0x190], mirrored(rows), 25),
  panel('sign-2.9-color4', 'Sign 2.9″', [296, 128], fourInks, [FUDAN, 0x250, 0x80], columns, 20),
  panel('sign-4.2-bw', 'Sign 4.2″ Mono', [400, 300], twoGreys, [FUDAN, 0x190, 0x12c], rows, 5),
  panel('sign-2.9-bw', 'Sign 2.9″ Mono', [296, 128], twoGreys, [FUDAN, 0x80, 0x128], columns, 5),
  panel('badge-3.7-color4', 'Badge 3.7″', [240, 416], fourInks, [FUDAN, 0x340, 0xf0], mirrored(rows), 15),
  panel('tile-1.54-color6', 'Tile 1.54″', [240, 240], tileInks, [FUDAN, 0x3c0, 0xf0], rows, 30),
  panel('demo-color6', 'Demo Color', [400, 600], sixInks, [DEMO_MAKER, 0x640, 0x258], rows, 30),
  panel('demo-gray4', 'Demo Gray', [240, 416], fourGreys, [DEMO_MAKER, 0x1e0, 0x1a0], rows, 4),
];

export function findModel(modelId: string | null): DeviceModel | undefined {
  return deviceModels.find((model) => model.modelId === modelId);
}

/** What the preview uses until a model is known, since most owners have a case. */
export const defaultModel: DeviceModel = findModel('case-3.7-color4')!;

export function isDemoModel(model: DeviceModel): boolean {
  return model.reports.maker === DEMO_MAKER;
}

export function describeInks({ colorMode, palette }: DeviceModel): string {
  if (colorMode !== 'bw_gray') return `${palette.length}-color`;
  return palette.length === 2 ? 'Black and white' : 'Grayscale';
}

/** The model of a unit that shows its picture flipped in the given way. */
export function withCorrection(model: DeviceModel, correction: Flips | undefined): DeviceModel {
  if (!correction) return model;
  const { transpose, flipX, flipY } = model.layout;
  return { ...model, layout: { transpose, flipX: flipX !== correction.flipX, flipY: flipY !== correction.flipY } };
}
