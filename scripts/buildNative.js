import { expo } from './expo.js';

// React Native ships no Hermes compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

expo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', 'dist-native', ...bytecode]);
