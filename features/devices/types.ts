export type Rgb = readonly [red: number, green: number, blue: number];

export const colorModes = ['bw_gray', 'color4', 'color6'] as const;
export type ColorMode = (typeof colorModes)[number];

export interface Flips {
  flipX: boolean;
  flipY: boolean;
}

/** The order in which a panel stores its pixels: flipped first, then by columns if transposed. */
export interface Layout extends Flips {
  transpose: boolean;
}

export interface DeviceModel {
  modelId: string;
  name: string;
  widthPx: number;
  heightPx: number;
  colorMode: ColorMode;
  palette: readonly Rgb[];
  /** The payload of one upload command. */
  chunkBytes: number;
  refreshSeconds: number;
  layout: Layout;
  /** The code that the panel takes for each palette entry. */
  inkCodes: readonly number[];
  /** What the tag says of itself in its device info. */
  reports: { maker: number; x: number; y: number };
}
