import { execSync } from 'node:child_process';
import { statSync } from 'node:fs';

const modified = file => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;

/** Installs the packages when they are missing or older than the lockfile. */
export function ensureInstalled() {
  const installedAt = modified('node_modules/.package-lock.json');
  if (installedAt >= modified('package-lock.json')) return;
  console.log('Installing packages. The first time takes a few minutes.');
  execSync(`npm ${installedAt ? 'install' : 'ci'} --include=dev`, { stdio: 'inherit' });
}
