import { lineLength, withOtherLines } from './geometry';
import { bitsPerPixel, type InkSet } from './inks';
import type { DeviceModel, PanelSignature, PanelReport } from './types';

const SIGNATURE_FIELDS = ['maker', 'colorCode', 'x', 'y'] as const;

/** The marker says four inks, but a six-ink panel built from such a board keeps it. So it only rules out mono. */
export function suitsInks({ hasMarker, inkTable }: PanelReport, { colorMode, palette }: InkSet): boolean {
  if (hasMarker && colorMode === 'bw_gray') return false;
  const codeLimit = 1 << bitsPerPixel(palette.length);
  return !inkTable || (inkTable.inkCodes.length === palette.length && Math.max(...inkTable.inkCodes) < codeLimit);
}

export function hasSignatureOf(panel: PanelSignature, { signature }: Pick<DeviceModel, 'signature'>): boolean {
  return SIGNATURE_FIELDS.every((field) => signature[field] === panel[field]);
}

function isModelOf(report: PanelReport, model: DeviceModel): boolean {
  // A panel that was set up is known exactly, so another product with its signature is not taken for it.
  if (model.unlisted && model.unlisted.hasMarker !== report.hasMarker) return false;
  return hasSignatureOf(report, model) && suitsInks(report, model);
}

/** Where the table is unsure of a layout, the direction of lines that the tag reports wins. */
function withReportedLines(model: DeviceModel, { y, hasLinesAlongY }: PanelReport): DeviceModel {
  const isContradicted = hasLinesAlongY === (lineLength(model) !== y);
  return (model.isLayoutUnsure && isContradicted && withOtherLines(model)) || model;
}

/** Returns the first of `models` that the tag can be, with the lines, slots and ink codes that the tag itself gives. */
export function recognise(report: PanelReport, models: readonly DeviceModel[]): DeviceModel | undefined {
  const model = models.find((candidate) => isModelOf(report, candidate));
  return model && { ...withReportedLines(model, report), ...report.inkTable };
}
