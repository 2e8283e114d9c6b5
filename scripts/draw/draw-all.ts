// Draws the artwork, the sample products and the app's icons. The feeds' JSON files are edited by hand.
import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import * as patterns from './patterns';
import { appPictures, productPictures } from './products';
import * as scenes from './scenes';
import { toSvg, type Drawing } from './svg';

const THUMB_SHORT_SIDE = 480;

function save(file: string, drawing: Drawing, zoom = 1): void {
  const image = new Resvg(toSvg(drawing), { fitTo: { mode: 'zoom', value: zoom }, font: { loadSystemFonts: false } });
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, image.render().asPng());
}

for (const [name, draw] of Object.entries({ ...scenes, ...patterns })) {
  const file = `${name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`)}.png`;
  const drawing = draw();
  save(`content/artwork/${file}`, drawing);
  save(`content/artwork/thumbs/${file}`, drawing, THUMB_SHORT_SIDE / Math.min(drawing.width, drawing.height));
}
for (const [name, drawing] of Object.entries(productPictures)) save(`content/products/${name}.png`, drawing);
for (const [name, drawing] of Object.entries(appPictures)) save(`assets/${name}.png`, drawing);
