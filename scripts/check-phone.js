// What can be checked of the phone app with no SDK: its bundles build and its config plugins run.
import { cpSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import { expo } from './expo.js';
import { checkNativeProjects } from './native-projects.js';

// Inside the checkout, so that the copy finds the installed packages.
mkdirSync('.cache', { recursive: true });
const scratch = mkdtempSync(path.resolve('.cache/phone-'));
try {
  const copy = path.join(scratch, 'app');
  const isBuilt = file => /^app.(dist|android|ios|\.expo)$/.test(file);
  cpSync('app', copy, { recursive: true, filter: file => !isBuilt(file) });
  expo(['prebuild', '--no-install'], copy);
  checkNativeProjects(copy);
  console.log('The Android and iOS projects were generated, with the entries that the app needs.');

  // Hermes ships no compiler for Linux on Arm.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const output = ['--output-dir', '.expo/bundles', ...(hasCompiler ? [] : ['--no-bytecode'])];
  expo(['export', '--platform', 'android', '--platform', 'ios', ...output]);
  console.log('The Android and iOS bundles were exported.');
} finally {
  for (const folder of [scratch, 'app/.expo/bundles']) {
    rmSync(folder, { recursive: true, force: true });
  }
}
