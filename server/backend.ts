import { artworkSchema } from '@/features/artwork/types';
import { productSchema } from '@/features/shop/types';
import { Hono, type Context } from 'hono';
import { cors } from 'hono/cors';
import { etag } from 'hono/etag';
import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { findImage, readFeed } from './content-files';
import type { BackendOptions } from './options';

/** Read-only, and it logs nothing about its callers. */
export function createBackend({ contentFolder, publicUrl, failFeeds, delayFeedsMs }: BackendOptions): Hono {
  const app = new Hono();
  const origin = (context: Context): string => publicUrl?.replace(/\/+$/, '') || new URL(context.req.url).origin;

  function serveFeed(path: string, read: (origin: string) => Promise<object[]>): void {
    app.get(path, cors({ allowMethods: ['GET'] }), etag(), async (context) => {
      if (delayFeedsMs) await sleep(delayFeedsMs);
      if (failFeeds) return context.text('Set to fail', 503, { 'Cache-Control': 'no-store' });
      // A CDN may keep it for a minute; an app asks each time, and mostly gets a 304.
      return context.json(await read(origin(context)), 200, { 'Cache-Control': 'public, max-age=0, s-maxage=60' });
    });
  }

  serveFeed('/artwork', async (address) => {
    const items = await readFeed(
      contentFolder,
      { name: 'artwork', schema: artworkSchema, imageFields: ['thumbUrl', 'fullUrl'] },
      address,
    );
    return items.sort((a, b) => a.order - b.order);
  });
  serveFeed('/products', (address) =>
    readFeed(contentFolder, { name: 'products', schema: productSchema, imageFields: ['imageUrl'] }, address),
  );

  app.get('/images/:path{.+}', cors({ allowMethods: ['GET'] }), etag(), async (context) => {
    const image = await findImage(contentFolder, context.req.param('path'));
    if (!image) return context.text('No such image', 404);
    const isCurrent = context.req.query('v') === image.version;
    return context.body(await readFile(image.file), 200, {
      'Content-Type': image.type,
      'Cache-Control': isCurrent ? 'public, max-age=31536000, immutable' : 'no-cache',
      ETag: `"${image.version}"`,
    });
  });

  app.onError((error, context) => {
    console.error(`Broken content: ${error.message}`);
    return context.text("The content is broken. The server's log names the cause.", 500, {
      'Cache-Control': 'no-store',
    });
  });
  return app;
}
