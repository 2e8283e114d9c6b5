import { serve } from '@hono/node-server';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { createBackend } from './backend';
import { optionsFromEnvironment } from './options';
import { createWebApp } from './web-app';

void createBackend(optionsFromEnvironment()).then((app) => {
  // `npm run build` puts the web app beside the server.
  const webApp = join(__dirname, 'web');
  if (existsSync(webApp)) app.route('/', createWebApp(webApp));

  serve({ fetch: app.fetch, port: Number(process.env.PORT ?? 8787) }, ({ port }) =>
    console.log(`Listening on http://localhost:${port}`),
  );
});
