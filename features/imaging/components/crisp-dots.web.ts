import type { Size } from '../types';

export function pixelsToDraw(dots: Size): Size {
  return dots;
}

export const crispStyle = { imageRendering: 'pixelated' };
