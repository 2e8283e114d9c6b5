import type { Layout } from '@/features/devices/types';

/** A unit can show a picture in these eight orientations. */
export const ORIENTATIONS: readonly { label: string; seen: Layout }[] = [
  { label: 'Upright', seen: { transpose: false, flipX: false, flipY: false } },
  { label: 'Turned right', seen: { transpose: true, flipX: true, flipY: false } },
  { label: 'Upside down', seen: { transpose: false, flipX: true, flipY: true } },
  { label: 'Turned left', seen: { transpose: true, flipX: false, flipY: true } },
  { label: 'Mirrored', seen: { transpose: false, flipX: true, flipY: false } },
  { label: 'Mirrored and turned right', seen: { transpose: true, flipX: true, flipY: true } },
  { label: 'Mirrored and upside down', seen: { transpose: false, flipX: false, flipY: true } },
  { label: 'Mirrored and turned left', seen: { transpose: true, flipX: false, flipY: false } },
];
