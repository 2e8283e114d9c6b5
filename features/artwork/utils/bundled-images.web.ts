/** A web build always has a backend, so it bundles no artwork. */
export const bundledImages = {};
