export type Rgb = readonly [red: number, green: number, blue: number];

export const colorModes = ['bw_gray', 'color4', 'color6'] as const;
export type ColorMode = (typeof colorModes)[number];

/** A panel stores its pixels in this order: flipped first, then by columns if transposed. */
export interface Layout {
  transpose: boolean;
  flipX: boolean;
  flipY: boolean;
}

/** A test card settles the layout, and which of the two sides stands upright. */
export interface Geometry extends Layout {
  isTall: boolean;
}

/** A model is recognised by these values from the `A0` field of the device info. */
export interface PanelSignature {
  maker: number;
  colorCode: number;
  x: number;
  y: number;
}

/** This is all that a tag says of its panel. */
export interface PanelReport extends PanelSignature {
  /** The tag says that its lines run along Y's side, and not X's. It is null if the tag does not say. */
  hasLinesAlongY: boolean | null;
  hasMarker: boolean;
  inkTable: { slots: number; inkCodes: number[] } | null;
}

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
  /** One upload command carries this many bytes. */
  chunkBytes: number;
  refreshSeconds: number;
  layout: Layout;
  /** The panel takes these codes for the palette's entries. */
  inkCodes: readonly number[];
  /** The frame is uploaded in this many equal parts. */
  slots: number;
  /** The panel does not show this many pixels at the end of the stream. They are sent white. */
  hiddenPixels?: number;
  signature: PanelSignature;
  /** It stays on the phone, and so answers before any other device. */
  isCase?: boolean;
  /** The layout is the table's, and products with this signature may be laid out otherwise. */
  isLayoutUnsure?: boolean;
  /** A model that the owner set up was made from this report. */
  unlisted?: PanelReport;
}

/** A device is one unit that has answered, with the model that draws upright on it. */
export interface Device {
  model: DeviceModel;
  /** It comes from the device info, and never leaves the phone. */
  unitId: string;
}

/** The polled refresh answers at once, and the held one when the redraw has ended. */
export const refreshForms = ['polled', 'held'] as const;
export type RefreshForm = (typeof refreshForms)[number];

/** A set-up is for this device. Its inks are open to question only if `unlisted` is given. */
export interface WantedDevice extends Pick<DeviceModel, 'name' | 'signature' | 'unlisted'> {
  /** With none, any unit with that signature will do. */
  unitId?: string;
}
