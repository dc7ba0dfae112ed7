import { useRef } from 'react';

/** Nobody's fingers make this many edits in this time, and a paste is only one. */
const EDITS = 30;
const WITHIN_MS = 2500;

/** Tells a handheld scanner from a typist: `note()` each edit, and `timeOfScan()` when the text ends. */
export function useScannerBurst() {
  const edits = useRef([]);
  return {
    note: () => (edits.current = [...edits.current.slice(1 - EDITS), Date.now()]),
    /** Now, if a scanner has just typed, and otherwise null. */
    timeOfScan: () =>
      edits.current.length === EDITS && Date.now() - edits.current[0] < WITHIN_MS
        ? Date.now()
        : null,
  };
}
