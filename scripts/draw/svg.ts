// The four-ink palette itself, so that flat areas cast without speckle, and two colours of the six-ink one.
export const BLACK = '#000000';
export const WHITE = '#FFFFFF';
export const YELLOW = '#FEC300';
export const RED = '#CC1600';
export const BLUE = '#1A60C0';
export const GREEN = '#3E7540';

export interface Drawing {
  width: number;
  height: number;
  body: string;
}

type Point = [x: number, y: number];

export const portrait = (...parts: string[]): Drawing => ({ width: 800, height: 1200, body: parts.join('') });
export const landscape = (...parts: string[]): Drawing => ({ width: 1200, height: 900, body: parts.join('') });

export const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');
export const grid = (columns: number, rows: number, draw: (column: number, row: number) => string): string =>
  times(rows, (row) => times(columns, (column) => draw(column, row)));

export const stroke = (color: string, width: number): string =>
  `stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"`;
export const rect = (x: number, y: number, width: number, height: number, fill: string, more = ''): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" ${more}/>`;
export const background = (fill: string): string => rect(0, 0, 1200, 1200, fill);
export const circle = (x: number, y: number, radius: number, fill: string, more = ''): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" ${more}/>`;
export const path = (outline: string, fill: string, more = ''): string =>
  `<path d="${outline}" fill="${fill}" ${more}/>`;
export const line = (outline: string, color: string, width: number): string =>
  path(outline, 'none', stroke(color, width));
export const placed = (x: number, y: number, degrees: number, scale: number, ...parts: string[]): string =>
  `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${parts.join('')}</g>`;

export function through(count: number, pointAt: (fraction: number) => Point): string {
  return times(count + 1, (index) => `${index ? 'L' : 'M'}${pointAt(index / count).join(' ')}`);
}

/** Seeded, so that drawing again gives the same pictures. */
export function randomFrom(seed: number): () => number {
  let state = seed * 7919;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

export function toSvg({ width, height, body }: Drawing): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`;
}
