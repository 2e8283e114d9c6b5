/** A web build always has a backend, so it bundles no artwork. */
export function bundledImageUri(path: string): string {
  return path;
}
