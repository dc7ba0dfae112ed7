import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/**
 * Lets the user choose a file that must not stay on the device: `{ name, lend }`, or null. It is
 * held in memory. `lend(send)` gives `send` a part for a FormData, which a phone can only read from
 * disk, for as long as that takes. Phones give a .pfx no dependable type, so any is offered.
 */
export async function pickSecretFile() {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  const [{ name, uri }] = assets;
  const copy = new File(uri);
  const erase = () => copy.exists && copy.delete();
  const bytes = await copy.bytes().finally(erase);
  return {
    name,
    async lend(send) {
      try {
        copy.create({ intermediates: true, overwrite: true });
        copy.write(bytes);
        return await send({ uri, name, type: 'application/octet-stream' });
      } finally {
        erase();
      }
    },
  };
}
