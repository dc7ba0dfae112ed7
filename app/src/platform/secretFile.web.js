import { getDocumentAsync } from 'expo-document-picker';

export async function pickSecretFile() {
  const { assets } = await getDocumentAsync({ type: ['.pfx', '.p12'], base64: false });
  if (!assets) return null;
  const [{ name, uri, file }] = assets;
  URL.revokeObjectURL(uri);
  return { name, lend: send => send(file) };
}
