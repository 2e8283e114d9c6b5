import type { PanelReport } from '@/features/devices/types';
import { hex } from './hex';
import type { Reply } from './replies';

const PANEL_FIELD = 0xa0;
const LINES_FIELD = 0xa1;
const SERIAL_FIELD = 0xc0;
const UID_FIELD = 0xc1;
const FEATURES_FIELD = 0xd1;
const INKS_FIELD = 0xe0;
/** The ink table has these numbers for black, white, yellow, red, blue and green, which is the palettes' order. */
const INK_NUMBERS = [0, 1, 3, 2, 7, 5];
/** It is set in the code of an ink that is one packed pixel's value. */
const PACKED = 0x80;
/** By ISO 14443-3, such a UID is different at each touch. */
const RANDOM_UID = /^08.{6}$/;
/** These fields describe the product and not the unit. Each has the most bytes that it has been seen to hold. */
const PRODUCT_FIELDS: Partial<Record<number, number>> = {
  0xa0: 7,
  0xa1: 7,
  0xb1: 1,
  0xb2: 1,
  0xb3: 1,
  0xd1: 7,
  0xe0: 14,
};

interface DeviceInfo {
  /** It is null if the reply is cut short, or its ink table cannot be used. */
  panel: Omit<PanelReport, 'hasMarker'> | null;
  /** This is the signature in hex, which an owner can report to have the device added. */
  panelCode: string;
  /** They are in hex, without the serial or the UID. */
  productFields: string[];
  /** It joins the serial and the UID, since either may be missing or shared. */
  unitId: string;
  compression: boolean;
  /** The published unlock code is meant for this tag. A wrong one may count towards a lock-out. */
  takesUnlock: boolean;
}

/** Returns null for a tag that is not of the series. */
export function parseDeviceInfo({ status, data }: Reply): DeviceInfo | null {
  const { fields, isWhole } = splitFields(data);
  const panel = fields.get(PANEL_FIELD);
  if (status !== 'ok' || panel?.length !== 7) return null;

  const [maker, , colorCode] = panel;
  const x = (panel[3] << 8) | panel[4];
  const y = (panel[5] << 8) | panel[6];
  const [lines] = fields.get(LINES_FIELD) ?? [];
  const hasLinesAlongY = lines <= 1 ? lines === 1 : null;
  const serial = fields.get(SERIAL_FIELD) ?? [];
  const inks = fields.get(INKS_FIELD);
  const inkTable = inks ? parseInkTable(inks) : null;
  return {
    panel: isWhole && inkTable !== undefined ? { maker, colorCode, x, y, hasLinesAlongY, inkTable } : null,
    panelCode: hex(panel),
    productFields: [...fields]
      .filter(([type, value]) => value.length <= (PRODUCT_FIELDS[type] ?? -1))
      .map(([type, value]) => hex([type, value.length, ...value])),
    unitId: hex(serial) + hex(fields.get(UID_FIELD) ?? []).replace(RANDOM_UID, ''),
    compression: fields.get(FEATURES_FIELD)?.[0] === 1,
    takesUnlock: /^SEA[ -~]{7}$/.test(String.fromCharCode(...serial)),
  };
}

/** Returns undefined unless it gives the first inks of the palettes, each with a packed code of its own. */
function parseInkTable(field: Uint8Array): PanelReport['inkTable'] | undefined {
  const [slots, count] = [field[0] >> 4, field[0] & 15];
  const codeOfInk = new Map<number, number>();
  for (let at = 2; at + 1 < field.length; at += 2) codeOfInk.set(field[at], field[at + 1]);
  const inkCodes = INK_NUMBERS.slice(0, count).map((ink) => (codeOfInk.get(ink) ?? 0) - PACKED);
  const isUsable = slots > 0 && new Set(inkCodes.filter((code) => code >= 0)).size === count;
  return isUsable ? { slots, inkCodes } : undefined;
}

function splitFields(data: Uint8Array): { fields: Map<number, Uint8Array>; isWhole: boolean } {
  const fields = new Map<number, Uint8Array>();
  let at = 0;
  for (; at + 2 + data[at + 1] <= data.length; at += 2 + data[at + 1]) {
    fields.set(data[at], data.subarray(at + 2, at + 2 + data[at + 1]));
  }
  return { fields, isWhole: at === data.length };
}
