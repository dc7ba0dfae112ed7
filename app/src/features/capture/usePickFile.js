import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { notify } from '../../components';
import { pickFiles, pickPhotos } from '../../platform/pickers';
import { importPicked } from './imports';

/** Gives a function that imports some files and shows how each of them fares. */
export function useImportFiles() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return files => {
    if (!files.length) return;
    dispatch(importPicked(files)).catch(notify.error);
    navigation.navigate('FileImport', undefined, { pop: true });
  };
}

/** Gives a function that opens the file picker and imports what was picked. */
export function usePickFile(picker = pickFiles) {
  const importFiles = useImportFiles();
  return () => picker().then(importFiles, notify.error);
}

/** A phone has two pickers, and its user first says which. */
export const hasTwoPickers = Boolean(pickPhotos);
