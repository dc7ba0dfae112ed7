import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/** Where Expo's modules leave their copies of what was picked or photographed. */
const FOLDERS = ['DocumentPicker', 'ImagePicker', 'Camera', 'ImageManipulator'];

/** Unsent work is not among these: the outbox has copies of its own. */
export function erasePickersCopies() {
  for (const folder of FOLDERS.map(name => new Directory(Paths.cache, name))) {
    if (folder.exists) folder.delete();
  }
}

/**
 * The documents folder holds cached PDFs and the outbox's files. AsyncStorage excludes itself, and
 * Android's backups are off in app.config.js.
 */
export async function keepOutOfBackups() {
  if (Platform.OS === 'ios')
    await BlobUtil.ios.excludeFromBackupKey(Paths.document.uri.replace('file://', ''));
}
