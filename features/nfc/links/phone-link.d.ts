import type { RadioLink } from '../types';

/** Returns null in a browser. */
export function createPhoneLink(): RadioLink | null;
