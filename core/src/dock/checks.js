import { documentTitle, markedName } from '../bundles/names.js';

// A check is `{ ticks, remarks }`. Ticks are grouped by person, as `{ by, at, ranges }`, which keeps
// a note of 990 items small. A remark is `{ id, item, kind, quantity, note, photos, by, at }`.
// Items count from 1, as on the DANFE. Ticks and remarks are sets, so nobody overwrites a colleague.

export const REMARK_KINDS = ['short', 'over', 'damaged'];

export const CHECK_LIMITS = { items: 990, remarks: 300, note: 500, photos: 6 };

const NO_CHECK = { ticks: [], remarks: [] };

export const checkOf = document => document?.dock?.check ?? NO_CHECK;

const itemsOf = ({ ranges }) =>
  ranges.flatMap(([from, to]) => Array.from({ length: to - from + 1 }, (_, i) => from + i));

function rangesOf(items) {
  const ranges = [];
  for (const item of items.sort((a, b) => a - b)) {
    if (ranges.at(-1)?.[1] === item - 1) ranges.at(-1)[1] = item;
    else ranges.push([item, item]);
  }
  return ranges;
}

/** Who ticked each ticked item. */
export const tickersOf = ({ ticks }) =>
  new Map(ticks.flatMap(group => itemsOf(group).map(item => [item, group.by])));

function changeTicks(check, { at, by, right = [], unticked = [] }) {
  const tickers = tickersOf(check);
  for (const item of unticked) tickers.delete(item);
  for (const item of right) tickers.set(item, tickers.get(item) ?? by);
  return [...new Set(tickers.values())].map(person => {
    const times = check.ticks.filter(group => group.by === person).map(group => group.at);
    if (person === by && right.length) times.push(at);
    const items = [...tickers.keys()].filter(item => tickers.get(item) === person);
    return { by: person, at: times.sort().at(-1), ranges: rangesOf(items) };
  });
}

function changeRemarks(check, { at, by, remarks = [], withdrawn = [] }) {
  const byId = new Map(check.remarks.map(remark => [remark.id, remark]));
  for (const id of withdrawn) byId.delete(id);
  for (const remark of remarks) {
    if (by || !byId.has(remark.id)) byId.set(remark.id, { ...remark, by, at });
  }
  return [...byId.values()].sort((a, b) => a.item - b.item);
}

/** Applies `{ at, by, right, unticked, remarks, withdrawn }`, where any of the lists may be absent. */
export function withCheck(document, change) {
  const check = checkOf(document);
  const [ticks, remarks] = [changeTicks(check, change), changeRemarks(check, change)];
  const isEmpty = !ticks.length && !remarks.length;
  return { dock: { ...document.dock, check: isEmpty ? undefined : { ticks, remarks } } };
}

/** The changes that would give `restored`, which may be undefined, all of the check of `held`. */
export function checksLackedBy(restored, held) {
  const [has, wanted] = [checkOf(restored), checkOf(held)];
  const tickers = tickersOf(has);
  const lacksTick = (item, by) => !tickers.has(item) || (by && !tickers.get(item));
  const ticks = wanted.ticks
    .map(group => ({
      at: group.at,
      by: group.by,
      right: itemsOf(group).filter(item => lacksTick(item, group.by)),
    }))
    .filter(({ right }) => right.length);
  const remarks = wanted.remarks
    .filter(({ id, at, by }) => {
      const same = has.remarks.find(remark => remark.id === id);
      return !same || same.at < at || (by && !same.by);
    })
    .map(({ at, by, ...remark }) => ({ at, by, remarks: [remark] }));
  return [...ticks, ...remarks];
}

/** An item with a remark is checked, whether or not it is ticked too. */
export const checkedItems = check =>
  new Set([...tickersOf(check).keys(), ...check.remarks.map(remark => remark.item)]);

/** `{ checked, total, remarks }`, all counts. */
export function checkProgress(document) {
  const check = checkOf(document);
  const total = document.details?.itemCount ?? 0;
  const checked = [...checkedItems(check)].filter(item => item <= total).length;
  return { checked, total, remarks: check.remarks.length };
}

/** Only the XML of a sale lists goods: a CT-e's items are its charges. */
export const hasGoods = ({ model, details }) =>
  model !== '57' && model !== '67' && details?.itemCount > 0;

/** How many came, by the latest count among an item's remarks, or null if nobody counted. */
export function quantityReceived(item, remarks) {
  const counts = remarks.filter(({ kind }) => kind !== 'damaged');
  if (!counts.length) return null;
  const { kind, quantity } = counts.reduce((latest, each) => (each.at < latest.at ? latest : each));
  return item.quantity + (kind === 'over' ? quantity : -quantity);
}

export const goodsReportName = (document, authority) =>
  markedName(`Conferencia ${documentTitle(document)}`, 'pdf', authority);
