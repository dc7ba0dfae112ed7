import AsyncStorage from '@react-native-async-storage/async-storage';
import { capturedDocument, composeKey } from '@taxdocs/core';
import { waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { BackgroundTaskResult } from 'expo-background-task';
import NativeTasks from 'expo-background-task/build/ExpoBackgroundTaskModule';
import { Directory, File, Paths } from 'expo-file-system';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { requireNativeModule } from 'react-native-blob-util/utils/nativeModule';
import { api } from '../../api/client';
import { store, sync } from '../../appStore';
import { selectOperations } from '../../store/slices/outbox';
import { importFiles } from '../../sync/actions';
import { signOut } from '../account/session';
import { startUpkeep } from './index';

// The real store and engine, as when the system starts the app for its task: nothing is mounted.
jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => JSON.stringify({ token: 't', refreshToken: 'r', user: { id: 'ana' } }),
  deleteItemAsync: async () => {},
}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskDefined: () => true,
  isTaskRegisteredAsync: async () => false,
}));
jest.mock('expo-background-task/build/ExpoBackgroundTaskModule', () => ({
  getStatusAsync: async () => 2,
  registerTaskAsync: jest.fn(),
}));

const accessKey = composeKey({ number: 1 });
const company = { id: 'bakery', name: 'Padaria Sol', cnpj: '11222333000181', role: 'admin' };
const server = { databaseId: 'one', authority: 'sandbox' };
const captured = { ...capturedDocument({ accessKey, source: 'barcode' }), events: [] };
const REPLIES = {
  '/health': server,
  '/companies': { items: [company] },
  '/companies/bakery/changes': { items: [], cursor: 1, epoch: 'first', more: false },
  '/companies/bakery/documents': { ...captured, id: 'invoice', companyId: 'bakery', seq: 2 },
  '/companies/bakery/files': { results: [{ ok: true, accessKey, created: true }] },
};
const posted = [];
let online = true;

api.defaults.adapter = async config => {
  if (!online || !REPLIES[config.url]) throw new AxiosError('no reply', undefined, config);
  if (config.method === 'post') posted.push([config.url, config.headers.Authorization]);
  return { status: 200, data: REPLIES[config.url], config, headers: {} };
};

const runTask = () => defineTask.mock.calls[0][1]();

function picked(name) {
  const file = new File(Paths.cache, 'DocumentPicker', name);
  file.create({ intermediates: true });
  file.write(name);
  return { uri: file.uri, name, type: 'text/xml', size: file.size };
}

beforeAll(async () => {
  const session = { user: { id: 'ana' }, server, companies: [company], companyId: 'bakery' };
  const capture = {
    version: 2,
    id: 'scan',
    kind: 'create_doc',
    state: 'queued',
    makesDocument: true,
    companyId: 'bakery',
    accessKey,
    payload: { accessKey, source: 'barcode' },
    createdAt: '2027-01-05T12:00:00Z',
    ...{ attempts: 0, notBefore: 0, position: 1, revision: 0 },
  };
  const stored = {
    serverAddress: 'https://docs.example.com',
    session,
    'one.ana/outbox/scan': capture,
  };
  await AsyncStorage.multiSet(
    Object.entries(stored).map(([name, each]) => [name, JSON.stringify(each)]),
  );
  startUpkeep(store, sync);
});

test("an iPhone's documents folder is kept out of its backups", () => {
  const excluded = requireNativeModule().excludeFromBackupKey.mock.calls;
  expect(excluded).toEqual(Platform.OS === 'ios' ? [[Paths.document.uri]] : []);
});

test('the task opens the session, and sends what was left once the server is in reach', async () => {
  online = false;
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(selectOperations(store.getState())).toMatchObject([{ id: 'scan', state: 'queued' }]);

  online = true;
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(posted).toEqual([['/companies/bakery/documents', 'Bearer t']]);
  expect(selectOperations(store.getState())).toEqual([]);
  expect(NativeTasks.registerTaskAsync.mock.calls).toEqual([
    [defineTask.mock.calls[0][0], { minimumInterval: 15 }],
  ]);
});

test('signing out erases picked files, but for those that are unsent', async () => {
  await runTask();
  await store.dispatch(importFiles([picked('sent.xml')]));
  await runTask();
  await store.dispatch(importFiles([picked('unsent.xml')]));
  const kept = () =>
    new Directory(Paths.document, 'imports', 'one.ana', 'bakery')
      .list()
      .map(file => file.textSync());
  expect(kept().sort()).toEqual(['sent.xml', 'unsent.xml']);

  await store.dispatch(signOut());
  await waitFor(() => expect(kept()).toEqual(['unsent.xml']));
  expect(new Directory(Paths.cache, 'DocumentPicker').exists).toBe(false);
});
