import type { DeviceModel, Rgb } from './types';

export type InkSet = Pick<DeviceModel, 'colorMode' | 'palette' | 'inkCodes'>;

const grey = (level: number): Rgb => [level, level, level];
const [BLACK, WHITE] = [grey(0), grey(255)];

// These inks are measured, and scaled in linear light so that black is 0 and white 255 (docs/devices.md).
// The looks and the dither count on black and white coming first in each colour palette.
export const twoGreys: InkSet = { colorMode: 'bw_gray', palette: [BLACK, WHITE], inkCodes: [0, 1] };
export const fourGreys: InkSet = {
  colorMode: 'bw_gray',
  palette: [BLACK, grey(85), grey(170), WHITE],
  inkCodes: [0, 1, 2, 3],
};
export const fourInks: InkSet = {
  colorMode: 'color4',
  palette: [BLACK, WHITE, [254, 195, 0], [204, 22, 0]],
  inkCodes: [0, 1, 2, 3],
};
export const sixInks: InkSet = {
  colorMode: 'color6',
  palette: [BLACK, WHITE, [255, 245, 0], [170, 0, 0], [26, 96, 192], [62, 117, 64]],
  inkCodes: [0, 1, 2, 3, 5, 6],
};

export function bitsPerPixel(inkCount: number): number {
  return inkCount <= 2 ? 1 : inkCount <= 4 ? 2 : 4;
}

export function describeInks({ colorMode, palette }: InkSet): string {
  if (colorMode !== 'bw_gray') return `${palette.length}-color`;
  return palette.length === 2 ? 'Black and white' : 'Grayscale';
}

export function whiteOf(palette: readonly Rgb[]): number {
  return palette.findIndex((ink) => ink.every((level) => level === 255));
}
