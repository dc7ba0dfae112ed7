import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { configureStore } from '@reduxjs/toolkit';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Provider } from 'react-redux';
import { api } from '../../api/client';
import { i18n } from '../../i18n';
import { sessionReducer } from '../../store/slices/session';
import { keepSession } from './keepSession';
import { SignInScreen } from './screens/SignInScreen';
import { chooseServer, signOut } from './session';
import './strings';

// The real expo-secure-store runs over a stand-in for its native module. The browser tests cover
// the real server; here the network is the phone's edge too.
const mockKeychain = new Map();
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getValueWithKeyAsync: async key => mockKeychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) =>
    void mockKeychain.set(key, { value, options }),
  deleteValueWithKeyAsync: async key => void mockKeychain.delete(key),
}));

const SERVER = 'https://docs.example.com';
const user = { id: 'ana', email: 'ana@example.com' };
const tokens = { token: 'first-token', refreshToken: 'first-refresh', user };
let replies, requests, stop;

api.defaults.adapter = async config => {
  requests.push(config);
  const [status, data] = replies[config.url]?.(config) ?? [];
  const response = status && {
    status,
    data,
    config,
    headers: { 'content-type': 'application/json' },
  };
  if (status < 300) return response;
  throw new AxiosError('failed', undefined, config, {}, response);
};

async function launch() {
  stop?.();
  const store = configureStore({ reducer: { session: sessionReducer } });
  stop = keepSession(store);
  const session = () => store.getState().session;
  await waitFor(() => expect(session().phase).not.toBe('starting'));
  return { store, session };
}

async function signedIn() {
  await AsyncStorage.setItem('serverAddress', JSON.stringify(SERVER));
  mockKeychain.set('tokens', { value: JSON.stringify(tokens) });
  return launch();
}

afterAll(() => stop());
beforeEach(async () => {
  mockKeychain.clear();
  await AsyncStorage.clear();
  await AsyncStorage.setItem('language', '"en"');
  requests = [];
  replies = {
    '/health': () => [200, { databaseId: 'one', authority: 'production' }],
    '/auth/sign-in': () => [200, tokens],
    '/companies': () => [200, { items: [{ id: 'bakery' }] }],
  };
});

test('a new phone asks for the server, and keeps the tokens in the keychain alone', async () => {
  const { store, session } = await launch();
  expect([i18n.language, requests]).toEqual(['en', []]);
  render(
    <Provider store={store}>
      <NavigationContainer>
        <SignInScreen />
      </NavigationContainer>
    </Provider>,
  );
  fireEvent.changeText(
    screen.getByLabelText('Server address'),
    ' docs.example.com/panel/documents ',
  );
  fireEvent.press(screen.getByRole('button', { name: 'Connect' }));
  fireEvent.changeText(await screen.findByLabelText('Email'), user.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await waitFor(() => expect(session().phase).toBe('signedIn'));

  expect(new Set(requests.map(request => request.baseURL))).toEqual(new Set([SERVER]));
  expect(requests.find(request => request.url === '/companies')).toMatchObject({
    timeout: 15_000,
    headers: { Authorization: 'Bearer first-token' },
  });
  expect(mockKeychain.get('tokens').options).toEqual({ keychainAccessible: 'this device only' });
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).toContain('bakery');
  expect(stored).not.toMatch(/first-|long password/);
});

test('the app opens signed in with no network, and signing out empties the keychain', async () => {
  await signedIn();
  replies = {};
  const { store, session } = await launch();
  expect(session()).toMatchObject({ phase: 'signedIn', expired: false, user, companyId: 'bakery' });
  await store.dispatch(signOut());
  expect([mockKeychain.size, (await launch()).session().phase]).toEqual([0, 'signedOut']);
});

test('tokens left in the keychain by an earlier install never reach a newly chosen server', async () => {
  mockKeychain.set('tokens', { value: JSON.stringify(tokens) });
  const { store, session } = await launch();
  await store.dispatch(chooseServer(SERVER));
  expect([session().phase, mockKeychain.size]).toEqual(['signedOut', 0]);
  expect(JSON.stringify(requests.map(request => request.headers))).not.toContain('first-');
});

test('an address where something else answers is refused', async () => {
  const { store, session } = await launch();
  replies['/health'] = () => [200, '<html>Hotel Wi-Fi</html>'];
  await expect(store.dispatch(chooseServer(SERVER))).rejects.toMatchObject({
    code: 'not_our_server',
  });
  expect(session().address).toBeNull();
});

describe('a stale token', () => {
  const stale = [401, { code: 'unauthenticated' }];
  beforeEach(() => {
    replies['/things'] = ({ headers }) =>
      headers.Authorization === 'Bearer fresh' ? [200, {}] : stale;
  });

  test('is renewed once for all the requests that met it', async () => {
    await signedIn();
    replies['/auth/refresh'] = () => [200, { token: 'fresh', refreshToken: 'next' }];
    await Promise.all([api.get('/things'), api.post('/things', {}), api.get('/things')]);
    expect(requests.filter(request => request.url === '/auth/refresh')).toHaveLength(1);
    expect(JSON.parse(mockKeychain.get('tokens').value)).toEqual({
      token: 'fresh',
      refreshToken: 'next',
      user,
    });
  });

  test.each([
    ['no reply', undefined, false],
    ['a server fault', [500, { code: 'internal' }], false],
    ["a Wi-Fi network's own page", [200, '<html></html>'], false],
    ['a refusal', stale, true],
  ])('whose renewal meets %s keeps the session', async (_, reply, expired) => {
    const { session } = await signedIn();
    replies['/auth/refresh'] = () => reply;
    await expect(api.get('/things')).rejects.toHaveProperty('code');
    expect(session()).toMatchObject({ phase: 'signedIn', expired });
    expect(JSON.parse(mockKeychain.get('tokens').value)).toEqual(tokens);
  });
});

test('a refusal is read even when the request asked for bytes', async () => {
  await signedIn();
  replies['/file'] = () => [404, new TextEncoder().encode('{"code":"not_found"}').buffer];
  await expect(api.get('/file', { responseType: 'arraybuffer' })).rejects.toMatchObject({
    status: 404,
    code: 'not_found',
  });
});
