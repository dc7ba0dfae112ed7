import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { findProgram } from '../scripts/programs.js';

const DEBIAN = '/usr/lib/postgresql';

function programFolder() {
  const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort((a, b) => b - a) : [];
  const folders = versions.map(version => path.join(DEBIAN, version, 'bin'));
  const initdb = findProgram('initdb', folders);
  if (!initdb) throw new Error('Install PostgreSQL, or name a server in TEST_DATABASE_URL.');
  return path.dirname(realpathSync(initdb));
}

/** PostgreSQL refuses to run as root. */
function ownerFor(folder) {
  if (process.getuid?.() !== 0) return {};
  const [uid, gid] = ['-u', '-g'].map(flag => Number(execFileSync('id', [flag, 'postgres'])));
  chownSync(folder, uid, gid);
  return { uid, gid };
}

async function freePort() {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A throwaway PostgreSQL server on loopback: `{ url, stop }`. */
export async function startPostgres() {
  const programs = programFolder();
  const folder = mkdtempSync(path.join(os.tmpdir(), 'taxdocs-postgres-'));
  const options = { cwd: folder, stdio: ['ignore', 'ignore', 'inherit'], ...ownerFor(folder) };
  const run = (name, ...args) =>
    execFileSync(path.join(programs, name), ['-D', 'data', ...args], options);
  const port = await freePort();
  const flags = `-h 127.0.0.1 -p ${port} -k ${folder} -c fsync=off -c max_connections=300`;
  run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '-N');
  run('pg_ctl', '--wait', '--log=log', '-o', flags, 'start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    stop() {
      run('pg_ctl', '--mode=immediate', 'stop');
      rmSync(folder, { recursive: true });
    },
  };
}
