// The backend, and the app in a browser with the demo case.
import { createBackend } from '@/server/backend';
import { optionsFromEnvironment } from '@/server/options';
import { serve } from '@hono/node-server';
import { spawn } from 'node:child_process';
import { EXPO_CLI, expoEnvironment } from './expo';

const { PORT = '8081', BACKEND_PORT = '8787' } = process.env;

function startApp({ port }: { port: number }): void {
  const env = { EXPO_PUBLIC_BACKEND_URL: `http://localhost:${port}`, ...expoEnvironment };
  const expo = spawn(process.execPath, [EXPO_CLI, 'start', '--web', '--port', PORT], { env, stdio: 'inherit' });
  expo.on('exit', (code) => process.exit(code ?? 0));
  process.on('SIGTERM', () => expo.kill());
}

void createBackend(optionsFromEnvironment()).then(({ fetch }) =>
  serve({ fetch, port: Number(BACKEND_PORT) }, startApp),
);
