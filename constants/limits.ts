// These bound what the app downloads and keeps, and so what the backend will publish (docs/backend.md).
export const MAX_FEED_BYTES = 10e6;
export const MAX_FEED_ITEMS = 20_000;
export const MAX_IMAGE_BYTES = 30e6;
/** Each feed's images have this much. */
export const MAX_CACHE_BYTES = 200e6;
