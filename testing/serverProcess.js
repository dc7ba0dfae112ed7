import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const BIN = fileURLToPath(new URL('../server/bin/taxdocs.js', import.meta.url));

/** Runs a `taxdocs` command to its end, with only these settings: `{ status, output }`. */
export const runTaxdocs = (env, ...args) =>
  new Promise(resolve => {
    const options = { env, timeout: 120_000 };
    execFile(process.execPath, [BIN, ...args], options, (error, stdout, stderr) =>
      resolve({ status: error ? error.code : 0, output: stdout + stderr }),
    );
  });

/** Starts a `taxdocs` process. `prefix` is a command to run it under, such as taskset. */
export function spawnTaxdocs(env, { args = [], prefix = [] } = {}) {
  const [program, ...rest] = [...prefix, process.execPath, BIN, ...args];
  return spawn(program, rest, { env: { PATH: process.env.PATH, ...env } });
}

/** The server in a process of its own, once it listens. `stop(signal)` gives its exit code. */
export async function spawnServer(env, options) {
  const child = spawnTaxdocs(env, options);
  const closed = once(child, 'close');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', text => {
        output += text;
        const address = /running at (\S+) /.exec(output)?.[1];
        if (address) resolve(address);
      });
    }
    closed.then(() => reject(new Error(`The server did not start:\n${output}`)), reject);
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
