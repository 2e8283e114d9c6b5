export type Rgb = readonly [red: number, green: number, blue: number];

export const colorModes = ['bw_gray', 'color4', 'color6'] as const;
export type ColorMode = (typeof colorModes)[number];

/** The order in which a panel stores its pixels: flipped first, then by columns if transposed. */
export interface Layout {
  transpose: boolean;
  flipX: boolean;
  flipY: boolean;
}

/** All that a test card can settle: the layout, and which of the two sides stands upright. */
export interface Geometry extends Layout {
  isTall: boolean;
}

/** The device info's panel record, by which a model is known. */
export interface PanelSignature {
  maker: number;
  colorCode: number;
  x: number;
  y: number;
}

/** All that a tag says of its panel. */
export interface PanelReport extends PanelSignature {
  /** Whether a line of the stream is said to run along Y's side, and not X's. Null if it does not say. */
  hasLinesAlongY: boolean | null;
  hasMarker: boolean;
  /** Null from a tag that gives no ink table. */
  inkTable: { slots: number; inkCodes: number[] } | null;
}

/** How much has been published about a model. */
export type Evidence = 'several-reports' | 'one-report' | 'inferred';

export interface DeviceModel {
  modelId: string;
  name: string;
  soldAs?: string;
  evidence?: Evidence;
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
  /** The frame is uploaded in this many equal parts. */
  slots: number;
  /** Pixels at the end of the stream that the panel does not show. They are sent white. */
  hiddenPixels?: number;
  signature: PanelSignature;
  /** It stays on the phone, and so answers before any other device. */
  isCase?: boolean;
  /** The layout is the table's, and products that report this record may be laid out otherwise. */
  isLayoutUnsure?: boolean;
  /** For a panel that its owner sets up: what the model was made from. */
  unlisted?: PanelReport;
}

/** One unit that has answered, and the model that draws upright on it. */
export interface Device {
  model: DeviceModel;
  /** From its device info. It never leaves the phone. */
  unitId: string;
}

/** The polled refresh answers at once, and the held one when the redraw has ended. */
export const refreshForms = ['polled', 'held'] as const;
export type RefreshForm = (typeof refreshForms)[number];

/** The device that a set-up is for. Its inks are open to question only if `unlisted` is given. */
export interface WantedDevice extends Pick<DeviceModel, 'name' | 'signature' | 'unlisted'> {
  /** With none, any unit with that record will do. */
  unitId?: string;
}
