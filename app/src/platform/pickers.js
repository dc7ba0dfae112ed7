import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** A phone keeps its photos apart from its files, each behind a picker of its own. */
export async function pickPhotos() {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
  });
  return (assets ?? []).map(({ uri, fileName, mimeType }) => {
    const copy = new File(uri);
    return { uri, name: fileName ?? copy.name, type: mimeType ?? 'image/jpeg', size: copy.size };
  });
}

/** Any type, since mail and chat apps often save an XML or a ZIP under none. */
export async function pickFiles() {
  const { assets } = await getDocumentAsync({ multiple: true });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    type: mimeType ?? '',
    size,
  }));
}

export function useDroppedFiles() {
  return false;
}
