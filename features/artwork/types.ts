import { webAddress } from '@/utils/web-address';
import { z } from 'zod';

export const artworkSchema = z.object({
  id: z.string().min(1),
  title: z.string().min(1),
  thumbUrl: webAddress,
  fullUrl: webAddress,
  widthPx: z.int().positive(),
  heightPx: z.int().positive(),
  publishedAt: z.iso.datetime({ offset: true, error: 'Expected an ISO 8601 time, such as 2027-01-10T08:00:00Z' }),
  order: z.int(),
});

export type ArtworkItem = z.infer<typeof artworkSchema>;
