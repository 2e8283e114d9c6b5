type Picked = { uri: string; width: number; height: number } | null;

/** Expo's picker judges a file by its name, and throws for one that it does not know. The import reads its bytes. */
export function pickPhoto(): Promise<Picked> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  const picked = new Promise<File | undefined>(
    (resolve) => (input.onchange = input.oncancel = () => resolve(input.files?.[0])),
  );
  input.click();
  return picked.then(async (file) => {
    if (!file) return null;
    const image = Object.assign(new Image(), { src: URL.createObjectURL(file) });
    await new Promise((resolve) => (image.onload = image.onerror = resolve));
    return { uri: image.src, width: image.naturalWidth, height: image.naturalHeight };
  });
}

export async function photoPickedMeanwhile(): Promise<Picked> {
  return null;
}
