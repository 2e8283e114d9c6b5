import type { DeviceModel, Rgb } from '@/features/devices/types';
import type { YieldToUi } from '@/utils/yield-to-ui';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  left: number;
  top: number;
}

/** The data is 8-bit sRGB with alpha, row by row. */
export interface Pixels extends Size {
  data: Uint8Array | Uint8ClampedArray;
}

/** It has one palette index a pixel, row by row, as the owner sees it. */
export interface InkPicture extends Size {
  indices: Uint8Array;
  palette: readonly Rgb[];
}

export interface Frame {
  model: DeviceModel;
  /** The tag stores these. */
  bytes: Uint8Array;
  /** It is unpacked from `bytes`, so that the preview cannot differ from the cast. */
  shown: InkPicture;
}

export interface ImageFile extends Size {
  uri: string;
}

/** A picture is an upright working copy of bounded size. Every crop is cut from it. */
export interface Picture extends ImageFile {
  format: 'png' | 'jpeg';
}

/** An edit must be in whole pixels and inside the image, which the image manipulator does not check itself. */
export type Edit = { crop: Rect } | { resize: Size } | { rotate: number };

export interface PixelSource extends Size {
  read(edits: Edit[], yieldToUi?: YieldToUi): Promise<Pixels>;
}
