import { buildSync } from 'esbuild';
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { runExpo } from './expo';

rmSync('dist', { recursive: true, force: true });
runExpo('export', '--platform', 'web', '--output-dir', 'dist/web');
for (const name of readdirSync('dist/web', { recursive: true, encoding: 'utf8' })) {
  const file = `dist/web/${name}`;
  if (/\.(js|css|html|ttf)$/.test(name)) writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
}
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
