import { eraseKeptFolder } from '../../platform/keptFiles';
import * as storage from '../../platform/storage';
import { listeners } from '../../store/listeners';
import { deviceDataErased } from '../../store/slices/documents';

/** Where the dock keeps a company's values and files on the device. It goes with the documents. */
export const shelfOf = (scope, companyId) =>
  `${scope}/documents/dock${companyId ? `/${companyId}` : ''}`;

listeners.startListening({
  actionCreator: deviceDataErased,
  async effect({ payload: { scope, companyId } }) {
    const shelf = shelfOf(scope, companyId);
    await storage.remove((await storage.keys()).filter(name => name.startsWith(`${shelf}/`)));
    await eraseKeptFolder(shelf);
  },
});
