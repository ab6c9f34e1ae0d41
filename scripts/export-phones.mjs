// Bundles the app for both phones, which catches an import or a syntax that
// only the web accepts.
import { exportApp } from './lib/run.mjs';

// The Hermes compiler ships no build for Linux on Arm.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

exportApp('phone-export', [
  '--platform=ios',
  '--platform=android',
  ...(hasCompiler ? [] : ['--no-bytecode']),
]);
