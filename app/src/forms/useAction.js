import { useRef, useState } from 'react';

const IDLE = { busy: false, args: [], failure: null };

/**
 * What a button does. `run(...args)` gives whether the work succeeded, and does nothing while the
 * last run is `busy` with its `args`. A `failure` stays until the next run or `clear()`, and also
 * goes to `onFailure`. With `once`, a success stays busy, for a screen that is on its way out.
 */
export function useAction(work, { once = false, onFailure } = {}) {
  const [state, setState] = useState(IDLE);
  // A double tap, a scanner's Enter or the camera's next frame can come before the next render.
  const running = useRef(false);

  function settle(failure) {
    running.current = false;
    setState({ ...IDLE, failure });
  }

  async function run(...args) {
    if (running.current) return false;
    running.current = true;
    setState({ ...IDLE, busy: true, args });
    try {
      await work(...args);
      if (!once) settle(null);
      return true;
    } catch (failure) {
      settle(failure);
      onFailure?.(failure);
      return false;
    }
  }

  return { ...state, run, clear: () => setState(now => ({ ...now, failure: null })) };
}
