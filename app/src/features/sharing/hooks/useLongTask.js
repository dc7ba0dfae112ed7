import { useEffect, useRef, useState } from 'react';

const IDLE = { running: false, progress: 0, result: null, failure: null };

/** One cancellable task at a time. `start(work)` calls `work({ signal, onProgress })`. */
export function useLongTask() {
  const [state, setState] = useState(IDLE);
  const controller = useRef(null);
  useEffect(() => () => controller.current?.abort(), []);

  function cancel() {
    controller.current?.abort();
    setState(IDLE);
  }

  /** Resolves to the result, or to nothing if the work failed or was cancelled. */
  async function start(work) {
    cancel();
    const { signal } = (controller.current = new AbortController());
    const update = changes => signal.aborted || setState({ ...IDLE, ...changes });
    update({ running: true });
    try {
      const result = await work({
        signal,
        onProgress: progress => update({ running: true, progress }),
      });
      update({ result });
      return signal.aborted ? undefined : result;
    } catch (failure) {
      update({ failure });
      return undefined;
    }
  }

  return { ...state, start, cancel };
}
