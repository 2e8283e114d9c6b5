import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { compress } from 'hono/compress';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { createBackend } from './backend';
import { optionsFromEnvironment } from './options';

const app = createBackend(optionsFromEnvironment());

// `npm run build` puts the web app beside the server.
const webApp = join(__dirname, 'web');
if (existsSync(webApp)) app.get('*', compress(), serveStatic({ root: webApp }));

serve({ fetch: app.fetch, port: Number(process.env.PORT ?? 8787) }, ({ port }) =>
  console.log(`Listening on http://localhost:${port}`),
);
