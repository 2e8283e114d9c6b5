/** Both the sRGB value and the light run from 0 to 1. */
export function toLinear(value: number): number {
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

export function fromLinear(light: number): number {
  return light <= 0.0031308 ? light * 12.92 : 1.055 * light ** (1 / 2.4) - 0.055;
}

export const linearOfByte: readonly number[] = Array.from({ length: 256 }, (_, level) => toLinear(level / 255));

/** Returns the sRGB level for each of `steps` even steps of light, and for none. */
export const levelsOfLight = (steps: number): number[] =>
  Array.from({ length: steps + 1 }, (_, step) => Math.round(fromLinear(step / steps) * 255));
