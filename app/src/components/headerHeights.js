import { useEffect, useId, useSyncExternalStore } from 'react';

const heights = new Map();
const listeners = new Set();

function note(id, height) {
  if (height) heights.set(id, height);
  else heights.delete(id);
  for (const listener of listeners) listener();
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The `onLayout` of a bar at the top of the screen, which toasts then stay under. */
export function useHeaderLayout() {
  const id = useId();
  useEffect(() => () => note(id, 0), [id]);
  return ({ nativeEvent }) => note(id, nativeEvent.layout.height);
}

export const useTallestHeader = () =>
  useSyncExternalStore(subscribe, () => Math.max(0, ...heights.values()));
