import {
  CHECK_LIMITS,
  checkOf,
  hasGoods,
  moveOf,
  Refusal,
  trueTime,
  withArrival,
  withCheck,
  withoutArrival,
} from '#core';
import { membershipsOf } from '../../accounts/members/memberships.js';
import { changeDocument, lockDocument } from '../records/records.js';

/** A row in the shape that core's dock rules read. */
export const opened = row => ({
  ...row,
  dock: JSON.parse(row.dock),
  details: JSON.parse(row.details),
});

/** Writes the fields that one of those rules gave. */
export function writeDock(db, document, { dock, ...fields }) {
  const text = JSON.stringify(dock);
  return changeDocument(db, document, { ...fields, dock: text === '{}' ? null : text });
}

/**
 * The document, locked, and then the one that it became if a colleague moved it while this work was
 * on its way. Work stays with a deleted or moved document too, so none is lost.
 */
export async function lockWithSuccessor({ db, user }, row) {
  const document = opened(await lockDocument(db, row));
  const companyId = moveOf(document)?.companyId;
  const follows =
    companyId && (await membershipsOf(db, user.id)).some(each => each.companyId === companyId);
  const successor = follows && (await lockDocument(db, { ...row, companyId }));
  return [document, successor && opened(successor)];
}

/** Who and when. After a restore a device also sends its colleagues' work, but cannot sign for them. */
const signature = ({ clock, user, request }, document, { by = user.email, at }) => ({
  ...trueTime({ at, sentAt: request.get('device-time') }, clock.now(), document),
  by: by === user.email ? by : null,
});

export async function recordArrival(call, row, { deliveryId, ...said }) {
  const { db } = call;
  const [document, successor] = await lockWithSuccessor(call, row);
  const arrival = signature(call, document, said);
  if (successor) await writeDock(db, successor, withArrival(successor, arrival));
  return writeDock(db, document, withArrival(document, { ...arrival, deliveryId }));
}

export async function undoArrival({ db }, row) {
  const document = opened(await lockDocument(db, row));
  return writeDock(db, document, withoutArrival(document));
}

function assertItemsExist(document, { right = [], remarks = [] }) {
  if (!hasGoods(document)) throw new Refusal('no_goods');
  const named = [...right, ...remarks.map(remark => remark.item)];
  const item = named.find(each => each > document.details.itemCount);
  if (item) throw new Refusal('item_unknown', { item });
}

export async function recordCheck(call, row, said) {
  const { db } = call;
  const [document, successor] = await lockWithSuccessor(call, row);
  // A restored server may lack the XML for now, and must still take back what was checked.
  if (!said.restored) assertItemsExist(document, said);
  const change = { ...said, ...signature(call, document, said) };
  const fields = withCheck(document, change);
  const limit = CHECK_LIMITS.remarks;
  if (checkOf(fields).remarks.length > Math.max(limit, checkOf(document).remarks.length)) {
    throw new Refusal('too_many_remarks', { limit });
  }
  if (successor) await writeDock(db, successor, withCheck(successor, change));
  return writeDock(db, document, fields);
}
