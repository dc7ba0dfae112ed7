import { getDocumentAsync } from 'expo-document-picker';

export async function pickSecretFile() {
  const { assets } = await getDocumentAsync({ type: ['.pfx', '.p12'], base64: false });
  if (!assets) return null;
  const [{ name, uri, file }] = assets;
  return { name, part: file, discard: () => URL.revokeObjectURL(uri) };
}
