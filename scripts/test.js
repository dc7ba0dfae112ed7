// `npm test`: runs every check, even after one fails, and ends with a line for each.
import { spawnSync } from 'node:child_process';
import { ensureInstalled } from './install.js';

ensureInstalled();
const { findChromium, installChromium } = await import('./chromium.js');
const { hasOutsideFiles } = await import('../testing/outsideFiles.js');
const isCi = !['', '0', 'false'].includes(process.env.CI ?? '');
const lines = [];

function check(title, script, env) {
  console.log(`\n## ${title}\n`);
  const start = Date.now();
  const { status } = spawnSync(`npm run -s ${script}`, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  if (status !== 0) process.exitCode = 1;
  const seconds = Math.round((Date.now() - start) / 1000);
  lines.push(`${status === 0 ? 'passed ' : 'FAILED '} ${title} (${seconds} s)`);
}

check('ESLint and Prettier', 'lint');
check('Core, server and sandbox', 'test:node');
check('App', 'test:app');

const browser = findChromium() ?? installChromium();
if (browser) {
  check('Browser', 'test:browser', { CHROMIUM_PATH: browser });
} else {
  if (isCi) process.exitCode = 1;
  lines.push(
    '!'.repeat(80),
    `${isCi ? 'FAILED ' : 'SKIPPED'} ALL BROWSER TESTS, the acceptance checks among them: no Chromium.`,
    '        Install Chromium or Chrome, or name one in CHROMIUM_PATH.',
    '!'.repeat(80),
  );
}
if (!hasOutsideFiles) lines.push('skipped Tests on public fixtures: FIXTURES_DIR names none.');
console.log(`\n${lines.join('\n')}`);
