import { COLUMNS, ROWS } from './geometry';
import { fourGreys, fourInks, sixInks, twoGreys } from './inks';
import type { DeviceModel } from './types';

const FUDAN = 0xf0;
/** No real tag reports this maker, so none can be taken for a demo model. */
const DEMO_MAKER = 0xee;

/** With this colour code, X is one side times the bits per pixel. */
export const ONE_PLANE = 0x20;
/** With this colour code, the panel has six inks, and X and Y are its sides. */
export const SIX_INKS = 0x60;

export const CHUNK_BYTES = 250;

/** Lists show the models in this order, cases first. docs/devices.md gives the evidence for each. */
export const deviceModels: readonly DeviceModel[] = (
  [
    {
      modelId: 'case-3.7-color4',
      name: 'Case 3.7″',
      soldAs: '3.7″ color phone cases, such as the Reinkstone C1',
      evidence: 'inferred',
      widthPx: 240,
      heightPx: 416,
      ...fourInks,
      signature: { maker: FUDAN, colorCode: ONE_PLANE, x: 0x1e0, y: 0x1a0 },
      layout: { ...ROWS, flipX: true, flipY: true },
      refreshSeconds: 20,
      isCase: true,
      isLayoutUnsure: true,
    },
    {
      modelId: 'case-4.0-color4',
      name: 'Case 4.0″',
      soldAs: '4.0″ color phone cases',
      evidence: 'inferred',
      widthPx: 528,
      heightPx: 768,
      ...fourInks,
      signature: { maker: FUDAN, colorCode: ONE_PLANE, x: 0x600, y: 0x210 },
      layout: { ...COLUMNS, flipX: true },
      refreshSeconds: 25,
      isCase: true,
      isLayoutUnsure: true,
    },
    {
      modelId: 'sign-4.2-color4',
      name: 'Sign 4.2″',
      soldAs: 'Santek EZ Sign 4.2″, color',
      evidence: 'several-reports',
      widthPx: 400,
      heightPx: 300,
      ...fourInks,
      signature: { maker: FUDAN, colorCode: ONE_PLANE, x: 0x258, y: 0x190 },
      layout: { ...ROWS, flipX: true },
      refreshSeconds: 25,
    },
    {
      modelId: 'sign-2.9-color4',
      name: 'Sign 2.9″',
      soldAs: 'Santek EZ Sign 2.9″, color, and probably Waveshare 2.9″ G',
      evidence: 'several-reports',
      widthPx: 296,
      heightPx: 128,
      ...fourInks,
      signature: { maker: FUDAN, colorCode: ONE_PLANE, x: 0x250, y: 0x80 },
      layout: COLUMNS,
      refreshSeconds: 25,
    },
    {
      modelId: 'sign-4.2-bw',
      name: 'Sign 4.2″ Mono',
      soldAs: 'Santek EZ Sign 4.2″, black and white',
      evidence: 'several-reports',
      widthPx: 400,
      heightPx: 300,
      ...twoGreys,
      signature: { maker: FUDAN, colorCode: ONE_PLANE, x: 0x190, y: 0x12c },
      layout: ROWS,
      refreshSeconds: 5,
    },
    {
      modelId: 'sign-2.9-bw',
      name: 'Sign 2.9″ Mono',
      soldAs: 'Santek EZ Sign 2.9″, black and white',
      evidence: 'several-reports',
      widthPx: 296,
      heightPx: 128,
      ...twoGreys,
      signature: { maker: FUDAN, colorCode: ONE_PLANE, x: 0x80, y: 0x128 },
      layout: COLUMNS,
      refreshSeconds: 5,
    },
    {
      modelId: 'frame-color6',
      name: 'Photo Frame',
      soldAs: 'Tapmora photo frame',
      evidence: 'several-reports',
      widthPx: 300,
      heightPx: 400,
      ...sixInks,
      signature: { maker: FUDAN, colorCode: SIX_INKS, x: 0x190, y: 0x130 },
      layout: COLUMNS,
      refreshSeconds: 18,
      slots: 4,
      hiddenPixels: 4 * 400,
    },
    {
      modelId: 'badge-3.7-color4',
      name: 'Badge 3.7″',
      soldAs: '3.7″ name badge for the NetMePro app',
      evidence: 'one-report',
      widthPx: 240,
      heightPx: 416,
      ...fourInks,
      signature: { maker: FUDAN, colorCode: ONE_PLANE, x: 0x340, y: 0xf0 },
      layout: { ...ROWS, flipX: true },
      refreshSeconds: 15,
      isLayoutUnsure: true,
    },
    {
      modelId: 'keyring-1.54-color4',
      name: 'Keyring 1.54″',
      soldAs: 'Good Display 1.54″ keyring',
      evidence: 'one-report',
      widthPx: 200,
      heightPx: 200,
      ...fourInks,
      signature: { maker: FUDAN, colorCode: ONE_PLANE, x: 0x190, y: 0xc8 },
      layout: ROWS,
      refreshSeconds: 25,
      isLayoutUnsure: true,
    },
    {
      modelId: 'tile-1.54-color6',
      name: 'Tile 1.54″',
      soldAs: '1.54″ six-color hobby build',
      evidence: 'one-report',
      widthPx: 240,
      heightPx: 240,
      ...sixInks,
      signature: { maker: FUDAN, colorCode: ONE_PLANE, x: 0x3c0, y: 0xf0 },
      layout: ROWS,
      refreshSeconds: 30,
    },
    {
      modelId: 'demo-color6',
      name: 'Demo Color',
      widthPx: 400,
      heightPx: 600,
      ...sixInks,
      signature: { maker: DEMO_MAKER, colorCode: ONE_PLANE, x: 0x640, y: 0x258 },
      layout: ROWS,
      refreshSeconds: 30,
      inkCodes: [0, 1, 2, 3, 4, 5],
    },
    {
      modelId: 'demo-gray4',
      name: 'Demo Gray',
      widthPx: 240,
      heightPx: 416,
      ...fourGreys,
      signature: { maker: DEMO_MAKER, colorCode: ONE_PLANE, x: 0x1e0, y: 0x1a0 },
      layout: ROWS,
      refreshSeconds: 4,
    },
  ] satisfies Partial<DeviceModel>[]
).map((model) => ({ chunkBytes: CHUNK_BYTES, slots: 1, ...model }));

/** It searches only the table, so the model has none of the owner's corrections. */
export function findModel(modelId: string | null): DeviceModel | undefined {
  return deviceModels.find((model) => model.modelId === modelId);
}

/** The preview uses this until a model is known, since most owners have a case. */
export const defaultModel: DeviceModel = findModel('case-3.7-color4')!;

export function isDemoModel(model: DeviceModel): boolean {
  return !model.unlisted && model.signature.maker === DEMO_MAKER;
}
