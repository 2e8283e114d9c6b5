// This file makes models for panels that are not in the table, from what their tags report.
import { COLUMNS, hasWholeLines, ROWS } from './geometry';
import { bitsPerPixel, fourInks, sixInks, twoGreys, type InkSet } from './inks';
import { CHUNK_BYTES, ONE_PLANE, SIX_INKS } from './models';
import { suitsInks } from './recognise';
import type { DeviceModel, PanelReport } from './types';

/** A tag that reports a side outside these is not believed. */
const [LEAST_SIDE, MOST_SIDE] = [16, 1600];
const MODEL_ID = /^panel-(\d+)x(\d+)-/;

/** Returns a first guess for each set of inks that the panel may have, or none if the app cannot draw on it. */
export function possibleModels(report: PanelReport): DeviceModel[] {
  const inkSets = { [ONE_PLANE]: [twoGreys, fourInks, sixInks], [SIX_INKS]: [sixInks] }[report.colorCode] ?? [];
  return inkSets.filter((inks) => suitsInks(report, inks)).flatMap((inks) => firstGuess(report, inks) ?? []);
}

function firstGuess(report: PanelReport, inks: InkSet): DeviceModel | undefined {
  const { maker, colorCode, x, y, hasMarker, inkTable } = report;
  const side = colorCode === SIX_INKS ? x : x / bitsPerPixel(inks.palette.length);
  if (!Number.isInteger(side) || Math.min(side, y) < LEAST_SIDE || Math.max(side, y) > MOST_SIDE) return undefined;

  // Recent casts keep the id, so it holds the name, and stays the same however the panel is turned.
  const product = `${maker.toString(16)}${colorCode.toString(16)}${hasMarker ? '-marked' : ''}`;
  const model = {
    modelId: `panel-${side}x${y}-${inks.colorMode}-${product}`,
    name: nameOf(side, y),
    widthPx: side,
    heightPx: y,
    ...inks,
    chunkBytes: CHUNK_BYTES,
    slots: 1,
    ...inkTable,
    refreshSeconds: inks === twoGreys ? 5 : 30,
    signature: { maker, colorCode, x, y },
    unlisted: report,
  };
  const layouts = report.hasLinesAlongY ? [COLUMNS, ROWS] : [ROWS, COLUMNS];
  return layouts.map((layout) => ({ ...model, layout })).find(hasWholeLines);
}

function nameOf(...sides: number[]): string {
  return `Panel ${sides.sort((a, b) => b - a).join('×')}`;
}

/** It needs no settings, so it serves for a panel that has been forgotten. */
export function unlistedName(modelId: string): string | undefined {
  const sides = MODEL_ID.exec(modelId)?.slice(1);
  return sides && nameOf(...sides.map(Number));
}
