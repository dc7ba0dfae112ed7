import { eraseKeptFile } from '../../platform/keptFiles';
import { erasePickersCopies } from '../../platform/leftovers';
import { isImport } from '../../store/kinds/files';
import { listeners } from '../../store/listeners';
import { isNotice } from '../../store/operations';
import { selectScope } from '../../store/scope';
import { selectOperations } from '../../store/slices/outbox';

// A file that was imported stays on the device until its outcome has been seen, but not past this.
listeners.startListening({
  predicate: (_, state, before) =>
    selectScope(before) && selectScope(state) !== selectScope(before),
  async effect(_, { getOriginalState }) {
    const imported = selectOperations(getOriginalState()).filter(isImport).filter(isNotice);
    erasePickersCopies();
    await Promise.all(imported.map(({ file }) => eraseKeptFile(file.path)));
  },
});
