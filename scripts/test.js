// `npm test`: runs every check side by side, even after one fails, and ends with a line for each.
// `--all` adds the two that need more: PostgreSQL and the phone bundles.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import os from 'node:os';
import { BUILD_NATIVE, ensurePackages, hasNativeModules } from './install.js';

ensurePackages();
const { findChromium, installChromium } = await import('./chromium.js');
const { hasOutsideFiles } = await import('../testing/outsideFiles.js');
const isCi = !['', '0', 'false'].includes(process.env.CI ?? '');
const all = process.argv.includes('--all');
const cores = os.availableParallelism();
const lines = [];

/**
 * Prints a command's output once it has ended. A higher `niceness` yields the processor, so that the
 * tests, which wait on real timers, are not starved by work that merely takes long.
 */
async function check(title, command, { niceness = 0, env } = {}) {
  const start = Date.now();
  const nice = niceness && process.platform !== 'win32' ? `nice -n ${niceness} ` : '';
  const child = spawn(nice + command, { shell: true, env: { ...process.env, ...env } });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', data => output.push(data));
  const [status] = await once(child, 'close');
  console.log(`\n## ${title}\n\n${Buffer.concat(output)}`);
  if (status !== 0) process.exitCode = 1;
  const seconds = Math.round((Date.now() - start) / 1000);
  lines.push(`${status === 0 ? 'passed ' : 'FAILED '} ${title} (${seconds} s)`);
}

const workers = share => `-- --maxWorkers=${Math.max(1, Math.round(cores * share))}`;

function withoutBrowser() {
  if (isCi) process.exitCode = 1;
  lines.push(
    '!'.repeat(80),
    `${isCi ? 'FAILED ' : 'SKIPPED'} ALL BROWSER TESTS, the acceptance checks among them: no Chromium.`,
    '        Install Chromium or Chrome, or name one in CHROMIUM_PATH.',
    '!'.repeat(80),
  );
}

const browser = findChromium() ?? installChromium();
console.log('Running the checks side by side. Each prints when it ends.');
const built = Promise.all([
  hasNativeModules() || check('Building the database module', BUILD_NATIVE),
  check('Building the panel', 'node scripts/build-panel.js'),
]);

async function checkServer() {
  await built;
  await check('Core, server and sandbox', `npm run -s test:node ${workers(0.5)}`);
}

async function checkAppThenPostgres() {
  await check('App', `npm run -s test:app ${workers(0.5)}`);
  await built;
  if (all) await check('Server on PostgreSQL', `npm run -s test:postgres ${workers(0.5)}`);
}

async function checkBrowser() {
  await built;
  const env = { CHROMIUM_PATH: browser };
  await check('Browser', `npm run -s test:browser ${workers(0.5)}`, { env });
}

await Promise.all([
  built,
  check('ESLint and Prettier', 'npm run -s lint', { niceness: 10 }),
  checkAppThenPostgres(),
  checkServer(),
  browser ? checkBrowser() : withoutBrowser(),
  all && check('Phone bundles and prebuild', 'npm run -s check:phone', { niceness: 12 }),
]);
if (!hasOutsideFiles) lines.push('skipped Tests on public fixtures: FIXTURES_DIR names none.');
console.log(`\n${lines.join('\n')}`);
