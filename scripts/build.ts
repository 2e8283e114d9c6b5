import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { cpSync, rmSync, writeFileSync } from 'node:fs';
import { EXPO_CLI, expoEnvironment } from './expo';

rmSync('dist', { recursive: true, force: true });
execFileSync(process.execPath, [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', 'dist/web'], {
  env: expoEnvironment,
  stdio: 'inherit',
});
buildSync({
  entryPoints: ['server/main.ts'],
  outfile: 'dist/server.js',
  bundle: true,
  platform: 'node',
  define: { 'process.env.IS_BUILD': 'true' },
});
cpSync('content', 'dist/content', { recursive: true });
// So that it also runs when copied inside a package of ES modules.
writeFileSync('dist/package.json', '{ "type": "commonjs" }\n');
