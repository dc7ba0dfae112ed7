import { execSync, spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';

/** Where no prebuilt module can be downloaded this compiles for minutes, so it is a step of its own. */
export const BUILD_NATIVE = 'npm rebuild better-sqlite3 argon2';

const modified = file => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;

/** Fetches the packages when they are missing or older than the lockfile. */
export function ensurePackages() {
  const installedAt = modified('node_modules/.package-lock.json');
  if (installedAt >= modified('package-lock.json')) return;
  console.log('Installing packages. The first time takes a few minutes.');
  const flags = '--include=dev --ignore-scripts --no-audit --no-fund';
  execSync(`npm ${installedAt ? 'install' : 'ci'} ${flags}`, { stdio: 'inherit' });
}

export function hasNativeModules() {
  const trial = "require('better-sqlite3')(':memory:'); require('argon2')";
  return spawnSync(process.execPath, ['--input-type=commonjs', '--eval', trial]).status === 0;
}

export function ensureInstalled() {
  ensurePackages();
  if (hasNativeModules()) return;
  console.log('Building the database module.');
  execSync(BUILD_NATIVE, { stdio: 'inherit' });
}
