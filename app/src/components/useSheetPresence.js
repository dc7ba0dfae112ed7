import { useLayoutEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { holdToasts } from './notify';

/** Closing is not animated, so this is ample. A modal that was unmounted sends no event to wait for. */
const CLOSING_MS = 150;

let closedAt = -Infinity;

/**
 * A Modal's `visible` and `onShow`. iOS drops, for good, a modal that is presented while another is
 * closing, so there a sheet that replaces one waits. On phones a modal also covers the toasts.
 */
export function useSheetPresence(wanted) {
  const [free, setFree] = useState(false);
  const releaseToasts = useRef(null);

  useLayoutEffect(() => {
    if (!wanted || Platform.OS === 'web') return undefined;
    const wait = closedAt + CLOSING_MS - performance.now();
    const open = () => setFree(true);
    const timer = wait > 0 ? setTimeout(open, wait) : open();
    return () => {
      clearTimeout(timer);
      setFree(false);
      closedAt = performance.now();
      releaseToasts.current?.();
      releaseToasts.current = null;
    };
  }, [wanted]);

  return {
    visible: wanted && (free || Platform.OS !== 'ios'),
    onShow() {
      if (wanted && Platform.OS !== 'web') releaseToasts.current ??= holdToasts();
    },
  };
}
