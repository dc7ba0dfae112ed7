// The dock's record rides on the document: `arrivedAt`, `arrivedBy` and `dock`, which is null or
// `{ deliveries, check, moved, clockWasOff }`. The server and a device change it by the same
// functions, each of which gives the fields to write, so that unsent work shows as it will end.

const CLOCK_TOLERANCE_MS = 5 * 60_000;
const MONTH_MS = 31 * 86_400_000;

/**
 * When something happened that a device says happened `at`, given that its clock read `sentAt` when
 * ours reads `now`. No paper arrives in the future, or long before its month of issue.
 */
export function trueTime({ at, sentAt }, now, { issueMonth }) {
  const said = at ? Date.parse(at) : now;
  const drift = sentAt ? now - Date.parse(sentAt) : 0;
  const earliest = Math.min(Date.parse(`${issueMonth}-01`) || now, now) - MONTH_MS;
  const guesses = Math.abs(drift) > CLOCK_TOLERANCE_MS ? [said + drift, said] : [said];
  const time = guesses.find(each => each >= earliest && each <= now + CLOCK_TOLERANCE_MS) ?? now;
  return { at: new Date(time).toISOString(), clockWasOff: time !== said };
}

/** The deliveries that a document came in, as `{ id, at, by }`, where `at` is its own scan. */
export const deliveriesOf = document => document.dock?.deliveries ?? [];

/** The earlier of two sightings stands. Of two at one moment, the one that names somebody. */
const displaces = ({ at, by }, held) =>
  !held?.at || at < held.at || (at === held.at && Boolean(by) && !held.by);

/** Arrivals may reach the server in any order, and end the same. */
export function withArrival(document, { at, by, deliveryId, clockWasOff }) {
  const { arrivedAt = null, arrivedBy = null } = document;
  const dock = { ...document.dock };
  const isFirst = displaces({ at, by }, { at: arrivedAt, by: arrivedBy });
  if (isFirst) dock.clockWasOff = clockWasOff || undefined;

  const deliveries = deliveriesOf(document);
  const listed = deliveries.find(({ id }) => id === deliveryId);
  if (deliveryId && displaces({ at, by }, listed)) {
    dock.deliveries = [...deliveries.filter(each => each !== listed), { id: deliveryId, at, by }];
  }
  return isFirst ? { arrivedAt: at, arrivedBy: by, dock } : { arrivedAt, arrivedBy, dock };
}

/** What never arrived came in no delivery. Its check stays, since that took work. */
export const withoutArrival = ({ dock }) => ({
  arrivedAt: null,
  arrivedBy: null,
  dock: { ...dock, deliveries: undefined, clockWasOff: undefined },
});

/** The arrivals that `held` knows and that would change `restored`, which may be undefined. */
export function arrivalsLackedBy(restored, held) {
  const deliveries = deliveriesOf(held).map(({ id, at, by }) => ({ at, by, deliveryId: id }));
  const lacked = deliveries.filter(arrival =>
    displaces(
      arrival,
      deliveriesOf(restored ?? {}).find(({ id }) => id === arrival.deliveryId),
    ),
  );
  const first = { at: held.arrivedAt, by: held.arrivedBy };
  const isLacked =
    first.at &&
    displaces(first, { at: restored?.arrivedAt, by: restored?.arrivedBy }) &&
    !lacked.some(({ at }) => at === first.at);
  return isLacked ? [first, ...lacked] : lacked;
}
