import { artworkSchema } from '@/features/artwork/types';
import { productSchema } from '@/features/shop/types';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { cors } from 'hono/cors';
import { etag } from 'hono/etag';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FeedFile } from './content-files';
import { readImage } from './images';
import type { BackendOptions } from './options';
import { publishFeed } from './published-feed';

export const FOR_GOOD = 'public, max-age=31536000, immutable';

const logBroken = (error: Error): void => console.error(`Broken content: ${error.message}`);

/** It only reads, and logs nothing about its callers. It reads every image first, so that no caller waits for that. */
export async function createBackend({
  contentFolder,
  publicUrl,
  failFeeds,
  delayFeedsMs,
}: BackendOptions): Promise<Hono> {
  const app = new Hono();
  const origin = (url: string): string => publicUrl?.replace(/\/+$/, '') || new URL(url).origin;

  async function serveFeed<T extends { id: string }>(feed: FeedFile<T>): Promise<void> {
    const published = publishFeed(contentFolder, feed);
    await published(origin('http://localhost')).catch(logBroken);
    app.get(`/${feed.name}`, cors({ allowMethods: ['GET'] }), compress(), async (context) => {
      if (delayFeedsMs) await sleep(delayFeedsMs);
      if (failFeeds) return context.text('Set to fail', 503, { 'Cache-Control': 'no-store' });
      const { json, hash } = await published(origin(context.req.url));
      // A CDN may keep it for a minute; any other cache must ask each time, and mostly gets a 304.
      const headers = { 'Cache-Control': 'public, max-age=0, s-maxage=60', ETag: `W/${hash}`, Vary: 'Accept-Encoding' };
      // Hono's `etag` would copy the whole body before it answers 304.
      if (context.req.header('If-None-Match')?.includes(hash)) return context.body(null, 304, headers);
      return context.body(json, 200, { ...headers, 'Content-Type': 'application/json' });
    });
  }

  await serveFeed({
    name: 'artwork',
    schema: artworkSchema,
    imageFields: ['thumbUrl', 'fullUrl'],
    compare: (a, b) => a.order - b.order,
  });
  await serveFeed({ name: 'products', schema: productSchema, imageFields: ['imageUrl'] });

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
    logBroken(error);
    return context.text("The content is broken. The server's log names the cause.", 500, {
      'Cache-Control': 'no-store',
    });
  });
  return app;
}
