import { Platform } from 'react-native';
import * as storage from '../platform/storage';
import { api, ApiError } from './client';

/** The panel talks to the server that it came from. A phone has to be told. */
export const choosesServer = Platform.OS !== 'web';

const PRIVATE_ADDRESS = /^(10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2,3}(:\d+)?$/;

/** People type a bare name, or paste any address from the panel. */
function cleanAddress(text) {
  const address = text.trim().replace(/(\/panel(\/.*)?|\/+)$/, '');
  if (/^https?:\/\//i.test(address)) return address;
  // A developer's own computer has no certificate that a phone would trust.
  return `${__DEV__ && PRIVATE_ADDRESS.test(address) ? 'http' : 'https'}://${address}`;
}

export const SERVER_FORM = {
  address: {
    clean: cleanAddress,
    problem: address =>
      /^https?:\/\/[^\s/@?#]+(\/[^\s?#]*)?$/i.test(address) ? null : 'invalid_server_address',
  },
};

/** The address that the user saved, or else the one that the build was given. */
export async function loadServerAddress() {
  if (!choosesServer) return null;
  const built = process.env.EXPO_PUBLIC_SERVER_URL;
  const address = (await storage.read('serverAddress')) ?? (built ? cleanAddress(built) : null);
  api.defaults.baseURL = address ?? undefined;
  return address;
}

export async function saveServerAddress(address) {
  await storage.write({ serverAddress: address });
  api.defaults.baseURL = address;
}

/** The server's mode and identity. Refuses whatever else answers at the address. */
export async function describeServer(baseURL = api.defaults.baseURL) {
  const { data } = await api.get('/health', { baseURL, anonymous: true });
  if (!data?.databaseId) throw new ApiError(404, { code: 'not_our_server' });
  return data;
}
