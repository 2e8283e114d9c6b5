import { artworkSchema } from '@/features/artwork/types';
import { productSchema } from '@/features/shop/types';
import { Hono, type Context } from 'hono';
import { compress } from 'hono/compress';
import { cors } from 'hono/cors';
import { etag } from 'hono/etag';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FeedFile } from './content-files';
import { readImage } from './images';
import type { BackendOptions } from './options';
import { publishFeed } from './published-feed';

export const FOR_GOOD = 'public, max-age=31536000, immutable';

/** Read-only, and it logs nothing about its callers. */
export function createBackend({ contentFolder, publicUrl, failFeeds, delayFeedsMs }: BackendOptions): Hono {
  const app = new Hono();
  const origin = (context: Context): string => publicUrl?.replace(/\/+$/, '') || new URL(context.req.url).origin;

  function serveFeed<T extends { id: string }>(feed: FeedFile<T>): void {
    const editionFor = publishFeed(contentFolder, feed);
    app.get(`/${feed.name}`, cors({ allowMethods: ['GET'] }), compress(), async (context) => {
      if (delayFeedsMs) await sleep(delayFeedsMs);
      if (failFeeds) return context.text('Set to fail', 503, { 'Cache-Control': 'no-store' });
      const { json, tag } = await editionFor(origin(context));
      // A CDN may keep it for a minute; an app asks each time, and mostly gets a 304.
      const headers = { 'Cache-Control': 'public, max-age=0, s-maxage=60', ETag: `W/${tag}`, Vary: 'Accept-Encoding' };
      // Hono's `etag` would copy the whole body before it answers 304.
      if (context.req.header('If-None-Match')?.includes(tag)) return context.body(null, 304, headers);
      return context.body(json, 200, { ...headers, 'Content-Type': 'application/json' });
    });
  }

  serveFeed({
    name: 'artwork',
    schema: artworkSchema,
    imageFields: ['thumbUrl', 'fullUrl'],
    compare: (a, b) => a.order - b.order,
  });
  serveFeed({ name: 'products', schema: productSchema, imageFields: ['imageUrl'] });

  app.get('/images/:path{.+}', cors({ allowMethods: ['GET'] }), etag(), async (context) => {
    const image = await readImage(contentFolder, context.req.param('path'));
    if (!image) return context.text('No such image', 404);
    const isCurrent = context.req.query('v') === image.version;
    return context.body(image.bytes, 200, {
      'Content-Type': image.type,
      'Cache-Control': isCurrent ? FOR_GOOD : 'no-cache',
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
