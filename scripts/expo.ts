import { spawnSync } from 'node:child_process';

export const EXPO_CLI = require.resolve('expo/bin/cli');

/** The project uses none of Expo's services, so the CLI has no need to call them. */
export const expoEnvironment = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Ends this process too if the command fails. */
export function runExpo(...command: string[]): void {
  const { status } = spawnSync(process.execPath, [EXPO_CLI, ...command], { env: expoEnvironment, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}
