import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

test('ESLint keeps the app out of server/, whether by an import or by require.context', () => {
  const input = `export { createBackend } from '@/server/backend';
export const files = require.context('../../server');
export const images = require.context('../../content');
`;
  const command = [
    'node_modules/eslint/bin/eslint.js',
    '--format=json',
    '--stdin',
    '--stdin-filename=features/artwork/a.ts',
  ];
  const { stdout } = spawnSync(process.execPath, command, { cwd: join(__dirname, '../..'), input, encoding: 'utf8' });
  expect(JSON.parse(stdout)[0].messages.map(({ line, ruleId }) => [line, ruleId])).toEqual([
    [1, 'import/no-restricted-paths'],
    [2, 'no-restricted-syntax'],
  ]);
});
