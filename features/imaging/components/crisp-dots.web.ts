/** A browser can enlarge without smoothing, so a picture may keep its own dots. */
export const ENLARGES_CRISPLY = true;
export const crispStyle = { imageRendering: 'pixelated' };
