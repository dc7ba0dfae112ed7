// React Navigation writes the browser's history. This only watches it, for two things that the
// library leaves out: which moves are the user's own, and keeping Back for an open sheet.

const holds = [];
/** How many entries lie under each one of this visit, by the entry's state. */
const depths = new Map();
let follower = null;
let depth = -1;
/** False while the library is still bringing the address in line with the screen. */
let atRest = false;
let hasFloor = false;
let afterReturn = null;

const address = () => location.pathname + location.search;
const entry = () => JSON.stringify(history.state);

/** From the first entry Back would leave the page, so a copy of it goes underneath. */
function layFloor() {
  if (!atRest || !holds.length || depth > 0 || hasFloor) return;
  const { state } = history;
  history.replaceState({ ...state, isFloor: true }, '');
  history.pushState(state, '');
  hasFloor = true;
}

/** Makes the floor a plain entry again. Someone who stepped onto it meant to leave. */
function liftFloor() {
  const { isFloor, ...state } = history.state;
  history.replaceState(state, '', depth === 0 ? follower.addressOnScreen() : undefined);
  hasFloor = false;
  if (depth === 0) history.back();
}

export function screenChanged() {
  atRest = false;
  setTimeout(() => {
    if (address() !== follower?.addressOnScreen()) return;
    if (!depths.has(entry())) depths.set(entry(), depth + 1);
    depth = depths.get(entry());
    atRest = true;
    layFloor();
  });
}

// Added as the module loads, so that it hears of a move before the library does.
window.addEventListener('popstate', event => {
  if (!follower) return;
  const steps = depth - (depths.get(entry()) ?? -1);
  if (afterReturn) {
    event.stopImmediatePropagation();
    const onBack = afterReturn;
    afterReturn = null;
    onBack();
  } else if (atRest && holds.length && steps) {
    // A move cannot be refused, so it is taken back unseen.
    event.stopImmediatePropagation();
    afterReturn = holds.at(-1);
    history.go(steps);
  } else {
    if (history.state?.isFloor) liftFloor();
    // After the library has had its turn, or it would file the next screen under the last entry.
    if (atRest) setTimeout(follower.onAddress, 0, address());
    screenChanged();
  }
});

/** Calls `onAddress` with the page's address, and with each that the user goes back or on to. */
export function followAddresses({ onAddress, addressOnScreen }) {
  follower = { onAddress, addressOnScreen };
  onAddress(address());
  return () => (follower = null);
}

/** Until the function that this gives is called, Back calls `onBack` and the screen stays. */
export function holdBack(onBack) {
  holds.push(onBack);
  layFloor();
  return () => void holds.splice(holds.indexOf(onBack), 1);
}
