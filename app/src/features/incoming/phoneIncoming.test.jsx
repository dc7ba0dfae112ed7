import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { composeKey } from '@taxdocs/core';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import NativeSharing from 'expo-sharing/build/SharingNativeModule';
import { Linking, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { i18n } from '../../i18n';
import { outboxReducer } from '../../store/slices/outbox';
import { sessionChanged, sessionReducer, SIGNED_OUT } from '../../store/slices/session';
import { IncomingSheet, reducers } from './index';

// Expo's own JavaScript runs, over its in-memory file system. The payloads are shaped as
// ShareIntoViewController.swift and the two Kotlin intent parsers of expo-sharing make them.
jest.mock('expo-sharing/build/SharingNativeModule', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));

const isIos = Platform.OS === 'ios';
const company = (id, name, cnpj) => ({ id, name, cnpj, uf: 'SP' });
const SIGNED_IN = {
  phase: 'signedIn',
  user: { id: 'ana' },
  server: { databaseId: 'one' },
  companyId: 'mill',
  companies: [
    company('bakery', 'Padaria Sol', '11222333000181'),
    company('mill', 'Moinho Azul', '45723174000110'),
  ],
};
const staging = new Directory(Paths.cache, 'expo-sharing');
let queued, store;

/** The outbox's end of things: what it is given, read as it copies it. */
const workspace = {
  keep: async (_, { name, uri }) => ({ file: { name, content: await new File(uri).text() } }),
  open: async () => {},
  add: async draft => (queued = draft()),
};

async function launch(session) {
  if (!screen.isDetached) screen.unmount();
  const extraArgument = { workspace: () => workspace, wake() {} };
  store = configureStore({
    reducer: { session: sessionReducer, outbox: outboxReducer, ...reducers },
    middleware: usual => usual({ thunk: { extraArgument } }),
  });
  store.dispatch(sessionChanged(session));
  render(
    <Provider store={store}>
      <SafeAreaProvider>
        <IncomingSheet />
      </SafeAreaProvider>
    </Provider>,
  );
  await act(async () => {});
}

function written(uri, content) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

function sharedFile(name, mimeType, content) {
  const { uri } = new File(staging, name);
  if (content) written(uri, content);
  if (isIos) return { shareType: 'file', value: uri, mimeType };
  const shareType = mimeType.startsWith('text/') ? 'text' : 'file';
  const resolved = { contentUri: uri, originalName: name, contentMimeType: mimeType };
  return { shareType, value: `content://messenger/${name.length}`, mimeType, resolved };
}

function offer(payloads) {
  let held = payloads;
  Object.assign(NativeSharing, {
    getSharedPayloads: () => held.map(({ resolved, ...payload }) => payload),
    getResolvedSharedPayloadsAsync: jest.fn(async () =>
      held.map(({ resolved, ...payload }) => ({ ...payload, ...resolved })),
    ),
    clearSharedPayloads() {
      held = [];
      if (staging.exists) staging.delete();
    },
  });
}

const open = url => act(async () => Linking.addEventListener.mock.calls.at(-1)[1]({ url }));
const press = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const keptFiles = () => new Directory(Paths.document, 'imports', 'incoming').list();

beforeEach(async () => {
  queued = [];
  offer([]);
  Linking.getInitialURL.mockResolvedValue(null);
  await Promise.all([AsyncStorage.clear(), i18n.changeLanguage('en')]);
});

test('shared files outlast sign-in and a restart, and go to the company that is chosen', async () => {
  offer([
    sharedFile('nota de março.xml', 'text/xml', '<nfeProc/>'),
    sharedFile('foto.jpg', 'image/jpeg', 'pixels'),
    sharedFile('gone.pdf', 'application/pdf'),
  ]);
  await launch(SIGNED_OUT);
  await screen.findByText(/Sign in, and then choose the company/);
  screen.getByText(/^gone.pdf: This file could not be opened/);
  expect([NativeSharing.getSharedPayloads(), staging.exists]).toEqual([[], false]);

  await launch(SIGNED_IN);
  await screen.findByRole('radio', { name: /Moinho Azul/, checked: true });
  await press('Close');
  screen.getByText('Discard without importing?');
  expect(keptFiles()).toHaveLength(2);
  await press('Keep');
  await press(/Padaria Sol/, 'radio');
  await press('Import');
  await waitFor(() => expect(keptFiles()).toEqual([]));
  expect(queued).toEqual([
    {
      kind: 'file',
      companyId: 'bakery',
      file: { name: 'nota de março.xml', content: '<nfeProc/>' },
    },
    { kind: 'picture', companyId: 'bakery', file: { name: 'foto.jpg', content: 'pixels' } },
  ]);
  expect(store.getState().session.companyId).toBe('bakery');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a shared address is never resolved, and opens in Manual key', async () => {
  await launch(SIGNED_IN);
  const value = `https://www.nfce.fazenda.sp.gov.br/qrcode?p=${composeKey({ number: 1 })}|2|1`;
  offer([{ shareType: 'url', value, mimeType: isIos ? 'text/html' : 'text/plain' }]);
  await open('taxdocs://expo-sharing');
  await screen.findByText(value);
  await press('Check the keys');
  expect(store.getState().session.destination.routes.at(-1)).toEqual({ name: 'ManualKey' });
  expect(NativeSharing.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

test('"Open with" brings its file, which stays if the outbox has no room for it', async () => {
  const address = isIos
    ? new File(Paths.document, 'Inbox', 'lote.zip').uri
    : 'content://files/document/primary%3ADownload%2Flote.zip';
  const original = written(address, 'zip');
  Linking.getInitialURL.mockResolvedValue(address);
  await launch(SIGNED_IN);
  await screen.findByText('lote.zip');
  await waitFor(() => expect(original.exists).toBe(!isIos));

  const full = { file: { name: 'lote.zip' }, errorCode: 'storage_failed' };
  jest.spyOn(workspace, 'keep').mockResolvedValueOnce(full);
  await press('Import');
  await screen.findByText(/out of space/);
  expect(keptFiles()).toHaveLength(1);
  await press('Discard');
  await waitFor(() => expect(keptFiles()).toEqual([]));
});
