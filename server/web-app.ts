import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { FOR_GOOD } from './backend';

/** Serves the exported web app, which the build has compressed already. */
export function createWebApp(root: string): Hono {
  return new Hono().get(
    '*',
    async (context, next) => {
      // Nothing here is wanted in parts, and `serveStatic` throws on a range past the end.
      context.req.raw.headers.delete('Range');
      await next();
      // Expo puts a hash of the content in these files' names.
      const isHashed = context.res.ok && /^\/(_expo|assets)\//.test(context.req.path);
      context.header('Cache-Control', isHashed ? FOR_GOOD : 'no-cache');
      context.header('Vary', 'Accept-Encoding');
    },
    serveStatic({ root, precompressed: true }),
  );
}
