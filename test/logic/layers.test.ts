import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

function refusedLines(fileName, input) {
  const command = ['node_modules/eslint/bin/eslint.js', '--format=json', '--stdin', `--stdin-filename=${fileName}`];
  const { stdout } = spawnSync(process.execPath, command, { cwd: join(__dirname, '../..'), input, encoding: 'utf8' });
  return JSON.parse(stdout)[0].messages.flatMap(({ line, ruleId }) => (ruleId.includes('no-restricted') ? line : []));
}

test('ESLint keeps the app out of server/, whether by an import or by require.context', () => {
  const input = `export { createBackend } from '@/server/backend';
export const files = require.context('../../server');
export const images = require.context('../../content');
`;
  expect(refusedLines('features/artwork/a.ts', input)).toEqual([1, 2]);
});

test("ESLint lets a test replace other people's modules, and none of ours", () => {
  const input = `import * as files from '@/services/files';
jest.mock('@/services/notify');
jest.doMock('../../services/files', () => ({}));
jest.spyOn(jest.requireActual('@/services/files'), 'readStart');
jest.mock('expo-camera', () => jest.requireActual('./camera'));
jest.mock('../../node_modules/expo-asset/build/ExpoAsset');
`;
  expect(refusedLines('test/screens/a.test.ts', input)).toEqual([1, 2, 3, 4]);
});
