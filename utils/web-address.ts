import { z } from 'zod';

/** Keeps a feed from pointing the app at a local file or another app. */
export const webAddress = z.string().regex(/^https?:\/\/[^\s/]+(\/\S*)?$/i, 'Expected an http or https address');
