import { eraseKeptFile, keepFile, openKeptFile } from '../../platform/keptFiles';
import * as storage from '../../platform/storage';
import { listeners } from '../../store/listeners';
import { selectScope } from '../../store/scope';
import { selectOperations } from '../../store/slices/outbox';
import { changeCheck, sendPhotos } from '../../sync/dockActions';
import { shelfOf } from './shelf';

// The device keeps its latest photos after sending them: to show offline, and to send again to a
// server that was restored from an older backup.

const KEPT = 60;

const pathOf = (scope, companyId, id) => `${shelfOf(scope, companyId)}/${id}.jpg`;
const indexOf = (scope, companyId) => `${shelfOf(scope, companyId)}/photos`;

const keptIds = async (scope, companyId) => (await storage.read(indexOf(scope, companyId))) ?? [];

async function keepOwn(scope, companyId, photos) {
  for (const { id, file } of photos) await keepFile(pathOf(scope, companyId, id), file);
  const ids = [...photos.map(photo => photo.id), ...(await keptIds(scope, companyId))];
  await storage.write({ [indexOf(scope, companyId)]: ids.slice(0, KEPT) });
  for (const id of ids.slice(KEPT)) await eraseKeptFile(pathOf(scope, companyId, id));
}

/** The photo as a file, if it was taken on this device and is still here. */
export async function openOwnPhoto(scope, companyId, id) {
  if (!(await keptIds(scope, companyId)).includes(id)) return null;
  return openKeptFile(pathOf(scope, companyId, id), { name: 'photo.jpg', type: 'image/jpeg' });
}

/** Saves a remark with its new photos, which go first so that no colleague meets it without them. */
export const saveRemark = (document, remark, photos) => async (dispatch, getState) => {
  if (photos.length) {
    await dispatch(sendPhotos(document, photos));
    // The outbox has its own copy, so a full disk loses nothing here.
    await keepOwn(selectScope(getState()), document.companyId, photos).catch(() => {});
  }
  await dispatch(changeCheck(document, { remarks: [remark] }));
};

const answered = new Set();

const isReplayedRemark = ({ id, payload }) =>
  payload.restored && payload.remarks && !answered.has(id);

listeners.startListening({
  predicate: (_, now, before) => selectOperations(now) !== selectOperations(before),
  async effect(_, { dispatch, getState }) {
    const scope = selectScope(getState());
    const replays = selectOperations(getState()).filter(isReplayedRemark);
    for (const { id } of replays) answered.add(id);
    for (const operation of replays) {
      for (const id of operation.payload.remarks.flatMap(remark => remark.photos)) {
        const file = await openOwnPhoto(scope, operation.companyId, id);
        if (file) await dispatch(sendPhotos(operation, [{ id, file }]));
      }
    }
  },
});
