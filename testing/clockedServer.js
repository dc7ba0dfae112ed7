import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const THIS_FILE = fileURLToPath(import.meta.url);

/**
 * The server in a process that can be killed, on the test's sandbox. Its clock stands still between
 * calls of `runUntilIdle(now)`, which gives how many jobs the process has run so far.
 */
export async function forkServer(env, { url, ca }, now) {
  const child = fork(THIS_FILE, [JSON.stringify({ url, ca, now })], { env, execArgv: [] });
  const exited = once(child, 'exit');
  const reply = () => Promise.race([once(child, 'message'), exited]).then(([value]) => value);
  const address = await reply();
  if (typeof address !== 'string') throw new Error('The server did not start');
  return {
    url: address,
    runUntilIdle(time) {
      child.send(time);
      return reply();
    },
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}

if (process.argv[1] === THIS_FILE) {
  const { startServer } = await import('../server/src/server.js');
  const { readSettings } = await import('../server/src/base/settings.js');
  const { now: start, ...sandbox } = JSON.parse(process.argv[2]);
  let now = start;
  let jobsRun = 0;
  const { url, services } = await startServer(readSettings(process.env), {
    clock: { now: () => now },
    sandbox,
  });
  services.jobs.progress.on('job', () => jobsRun++);
  process.on('disconnect', () => process.exit());
  process.on('message', async time => {
    now = time;
    await services.jobs.idle();
    process.send(jobsRun);
  });
  process.send(url);
}
