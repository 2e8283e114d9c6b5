import { webAddress } from '@/utils/web-address';
import { z } from 'zod';

export const productSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  description: z.string(),
  imageUrl: webAddress,
  priceMinor: z.int().nonnegative(),
  currency: z.string().regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code, such as USD'),
  inStock: z.boolean(),
  checkoutUrl: webAddress.regex(/^https:/i, 'Expected an https address'),
});

export type Product = z.infer<typeof productSchema>;
