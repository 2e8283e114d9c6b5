// Catches imports that only a browser accepts. It needs neither platform's SDK.
import { runExpo } from './expo';

// Hermes's compiler ships no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runExpo('export', '--platform', 'android', '--platform', 'ios', '--output-dir', '.cache/phones', ...bytecode);
