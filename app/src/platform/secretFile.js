import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/**
 * Lets the user choose a file that must not stay on the device: `{ name, part, discard }`, where
 * `part` goes into a FormData, or null. Phones give a .pfx no dependable type, so any is offered.
 */
export async function pickSecretFile() {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  const [{ name, uri }] = assets;
  return {
    name,
    part: { uri, name, type: 'application/octet-stream' },
    discard() {
      const copy = new File(uri);
      if (copy.exists) copy.delete();
    },
  };
}
