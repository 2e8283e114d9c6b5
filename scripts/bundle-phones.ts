// Catches imports that only a browser accepts. It needs neither platform's SDK.
import { execFileSync } from 'node:child_process';
import { EXPO_CLI, expoEnvironment } from './expo';

// Hermes's compiler ships no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const options = ['--platform', 'android', '--platform', 'ios', '--output-dir', '.cache/phones', ...bytecode];
execFileSync(process.execPath, [EXPO_CLI, 'export', ...options], { env: expoEnvironment, stdio: 'inherit' });
