export function enlargementFor(): number {
  return 1;
}

export const crispStyle = { imageRendering: 'pixelated' };
