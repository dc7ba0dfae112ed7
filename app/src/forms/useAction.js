import { useState } from 'react';

/** A button's request, for screens with no fields: `{ run, busy, failure }`. */
export function useAction(work) {
  const [state, setState] = useState({ busy: false, failure: null });
  async function run(...args) {
    setState({ busy: true, failure: null });
    try {
      await work(...args);
      setState({ busy: false, failure: null });
    } catch (failure) {
      setState({ busy: false, failure });
    }
  }
  return { ...state, run };
}
