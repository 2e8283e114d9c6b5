import type { RadioLink } from '../types';

/** Null in a browser. */
export function createPhoneLink(): RadioLink | null;
