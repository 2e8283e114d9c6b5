export async function addToAlbum(uri: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: 'e-ink-picture.png' }).click();
}
