// Runs the server's tests on PostgreSQL: the one in TEST_DATABASE_URL, or a throwaway one.
import { spawnSync } from 'node:child_process';
import { startPostgres } from '../testing/postgres.js';

const given = process.env.TEST_DATABASE_URL;
const postgres = given ? { url: given } : await startPostgres();
// A signal ends the tests; this process stays to stop the database.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
const args = [...process.argv.slice(2), '--roots', 'server'];
const { status } = spawnSync('npm', ['run', '-s', 'test:node', '--', ...args], {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
postgres.stop?.();
process.exitCode = status ?? 1;
