import { filledText, webAddress, wholeNumber } from '@/utils/fields';
import * as v from 'valibot';

export const productSchema = v.object({
  id: filledText,
  name: filledText,
  description: v.string(),
  imageUrl: webAddress,
  priceMinor: v.pipe(wholeNumber, v.minValue(0)),
  currency: v.pipe(
    v.string(),
    v.trim(),
    v.regex(/^[A-Z]{3}$/i, 'Expected an ISO 4217 code, such as USD'),
    v.toUpperCase(),
  ),
  inStock: v.boolean(),
  checkoutUrl: v.pipe(v.string(), v.trim(), v.regex(/^https:/i, 'Expected an https address'), webAddress),
});

export type Product = v.InferOutput<typeof productSchema>;
