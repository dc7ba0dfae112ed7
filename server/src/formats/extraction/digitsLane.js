import { fork } from 'node:child_process';
import { fairQueue } from '../../base/turns.js';

const IDLE_MS = 10_000;

/** glibc otherwise keeps every picture's memory once it has freed one. */
const THRIFTY = { MALLOC_ARENA_MAX: '2', MALLOC_MMAP_THRESHOLD_: '1000000' };

/**
 * Runs readDigits.js for one owner after another. It is a process, started when needed and ended when
 * idle, since the recognizer takes over 100 MB and a thread would never give all of that back.
 */
export function createDigitsLane(turnMs) {
  const inTurn = fairQueue(1);
  let child;
  let timer;

  function stop() {
    clearTimeout(timer);
    child?.kill('SIGKILL');
    child = null;
  }

  function stopAfter(ms) {
    clearTimeout(timer);
    timer = setTimeout(stop, ms).unref();
  }

  function start() {
    // It reads strangers' files, so it gets none of the server's settings.
    const env = { ...THRIFTY, SystemRoot: process.env.SystemRoot };
    const options = {
      env,
      execArgv: [],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    };
    const started = fork(new URL('./readDigits.js', import.meta.url), options);
    const forget = () => child === started && (child = null);
    return started.on('exit', forget).on('error', forget);
  }

  function perform(image) {
    const reading = (child ??= start());
    stopAfter(turnMs);
    return new Promise((resolve, reject) => {
      const onExit = (status, signal) =>
        end(reject, Object.assign(new Error('The digit reader ended'), { code: signal ?? status }));
      const onError = error => end(reject, error);
      const onMessage = ({ error, suggestions }) =>
        error ? end(reject, error) : end(resolve, suggestions);
      function end(settle, value) {
        reading.off('exit', onExit).off('error', onError).off('message', onMessage);
        stopAfter(IDLE_MS);
        settle(value);
      }
      reading.on('exit', onExit).on('error', onError).on('message', onMessage).send(image);
    });
  }

  return {
    /** The suggestions on one page of an image, or none if `signal` has aborted by the owner's turn. */
    run: (owner, image, signal) => inTurn(owner, () => (signal.aborted ? [] : perform(image))),
    close: stop,
  };
}
