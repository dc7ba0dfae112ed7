import { NavigationContainer } from '@react-navigation/native';
import { configureStore } from '@reduxjs/toolkit';
import { capturedDocument, composeKey, emptyTally } from '@taxdocs/core';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Directory, File, Paths } from 'expo-file-system';
import NativePrint from 'expo-print/build/ExponentPrint';
import NativeSharing from 'expo-sharing/build/SharingNativeModule';
import { Platform } from 'react-native';
import { requireNativeModule } from 'react-native-blob-util/utils/nativeModule';
import Pdf from 'react-native-pdf';
import Toast from 'react-native-toast-message';
import { Provider } from 'react-redux';
import { api } from '../../api/client';
import { remote } from '../../api/remote';
import { i18n } from '../../i18n';
import { downloadLarge, eraseOutgoing } from '../../platform/handOver';
import { hasZoomButtons, PdfPages } from '../../platform/PdfPages';
import { CACHE_BYTES, copiesOf, eraseCopies, saveCopy } from '../../sync/cache/copies';
import { ExportSheet } from './components/ExportSheet';
import './strings';
import { usePdfActions } from './hooks/usePdfActions';

// Expo's own JavaScript runs, over its in-memory file system and stand-ins for the system's sheets.
jest.mock('expo-sharing/build/SharingNativeModule', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print/build/ExponentPrint', () => ({ print: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => '{"token":"held"}' }));
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () => require('react').useEffect(() => mockStayAwake(), []),
}));
jest.mock('react-native-pdf', () => jest.fn(() => null));

let wakeLocks = 0;
function mockStayAwake() {
  wakeLocks++;
  return () => wakeLocks--;
}
const mediaStore = requireNativeModule();

const NAME = 'NF-e 48213 Metalurgica Exemplo.pdf';
const shelf = { scope: 'one.ana', companyId: 'bakery' };
const invoice = {
  ...capturedDocument({ accessKey: composeKey({ number: 48213 }), source: 'barcode' }),
  id: 'invoice',
  issuerName: 'Metalúrgica Exemplo Ltda',
  verdict: 'authorized',
  pdfVersion: 'v1',
};
const FIXED = {
  outbox: { online: true, operations: [] },
  documents: { collections: {}, loaded: {} },
  session: {
    phase: 'signedIn',
    user: { id: 'ana' },
    server: { databaseId: 'one', authority: 'production' },
    companies: [{ id: 'bakery' }],
    companyId: 'bakery',
  },
};
const store = configureStore({
  middleware: usual => usual().concat(remote.middleware),
  enhancers: usual => usual({ autoBatch: false }),
  reducer: (state, action) => ({
    remote: remote.reducer(state?.remote, action),
    ...FIXED,
  }),
});
const wrapper = ({ children }) => (
  <Provider store={store}>
    <NavigationContainer>{children}</NavigationContainer>
  </Provider>
);

const bytesOf = text => Uint8Array.from(text, letter => letter.charCodeAt(0));
const failure = code => Object.assign(new Error(code), { code });
const toasts = () => Toast.show.mock.calls.map(([{ text1 }]) => text1);
const shared = () => NativeSharing.shareAsync.mock.calls.map(([uri]) => new File(uri));

/** The version that the server has, or null when it cannot be reached. */
let served;
api.defaults.adapter = async config => {
  if (!served) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  const data = bytesOf(`%PDF ${served}`).buffer;
  return { status: 200, config, data, headers: { 'file-version': served } };
};

async function tap(action, document = invoice) {
  const { result } = renderHook(() => usePdfActions(document), { wrapper });
  await act(() => result.current[action]());
}

beforeEach(async () => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  jest.spyOn(Toast, 'show').mockImplementation();
  await i18n.changeLanguage('en');
  await eraseCopies(shelf);
  served = 'v1';
});

test('Share hands over a local file with a readable name and its type, and claims nothing', async () => {
  await tap('share');
  const [[uri, options]] = NativeSharing.shareAsync.mock.calls;
  expect(decodeURIComponent(uri)).toMatch(new RegExp(`^file:.*/${NAME}$`));
  expect(options).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  expect(await new File(uri).text()).toBe('%PDF v1');
  expect(toasts()).toEqual([]);
});

test('a file that was handed over stays as it was when another of its name follows, until sign-out', async () => {
  await tap('share');
  served = 'v2';
  await tap('share', { ...invoice, pdfVersion: 'v2' });
  expect(shared().map(file => file.textSync())).toEqual(['%PDF v1', '%PDF v2']);
  expect(await copiesOf(shelf)).toMatchObject([{ version: 'v2' }]);
  eraseOutgoing();
  expect(shared().map(file => file.exists)).toEqual([false, false]);
});

test('offline, the saved copy prints, and closing the dialog is no error', async () => {
  await tap('share');
  expect(new Directory(Paths.document, 'cached-files').list()).toHaveLength(1);
  served = null;
  NativePrint.print.mockRejectedValueOnce(failure('ERR_PRINT_INCOMPLETE'));
  await tap('print');
  expect(await new File(NativePrint.print.mock.calls[0][0].uri).text()).toBe('%PDF v1');
  expect(toasts()).toEqual([]);
});

test('offline, a copy from before a cancellation is not shared', async () => {
  await tap('share');
  served = null;
  await tap('share', { ...invoice, verdict: 'cancelled', pdfVersion: 'v2' });
  expect(shared()).toHaveLength(1);
  expect(toasts()).toEqual([expect.stringContaining('The document changed')]);
});

test('a full disk is told as such, and nothing counts as cached', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw failure('ERR_UNABLE_TO_WRITE');
  });
  await tap('share');
  expect(toasts()).toEqual([expect.stringContaining('out of space')]);
  expect(await copiesOf(shelf)).toEqual([]);
});

const isAndroid = Platform.OS === 'android';
const runOn = version => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

(isAndroid ? test : test.skip)(
  'from Android 10, Download lands in Downloads, name intact',
  async () => {
    runOn(29);
    await tap('download');
    const [[entry, collection, path]] = mediaStore.copyToMediaStore.mock.calls;
    expect([entry, collection]).toEqual([
      { name: NAME, parentFolder: '', mimeType: 'application/pdf' },
      'Download',
    ]);
    // The native side opens `new File(path)`, with no decoding.
    expect(path).toMatch(new RegExp(`^/.*/${NAME}$`));
    expect(new File(`file://${encodeURI(path)}`).textSync()).toBe('%PDF v1');

    mediaStore.copyToMediaStore.mockRejectedValueOnce(failure('File could not be created'));
    await tap('download');
    expect(toasts()).toEqual(['Saved to Downloads', expect.stringContaining('out of space')]);
  },
);

test('elsewhere it goes to a chosen folder, never overwrites, and says nothing if that is closed', async () => {
  runOn(28);
  const folder = new Directory(Paths.document, 'Contabilidade');
  folder.create();
  const picker = jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  picker.mockRejectedValueOnce(failure('ERR_PICKER_CANCELLED'));
  picker.mockRejectedValueOnce(failure('ERR_FILE_PICKING_CANCELLED'));
  for (let taps = 0; taps < 4; taps++) await tap('download');
  expect(folder.list().map(file => [file.name, file.textSync()])).toEqual([
    [NAME, '%PDF v1'],
    [NAME.replace('.pdf', ' 2.pdf'), '%PDF v1'],
  ]);
  expect(toasts()).toEqual(Array(2).fill('Saved to the folder that you chose'));
});

test('the viewer gets a local file, and a new address for a new version', () => {
  const pages = text => <PdfPages file={{ name: NAME, bytes: bytesOf(text) }} zoom={1} />;
  render(pages('first')).rerender(pages('second'));
  const [[first], [second]] = Pdf.mock.calls;
  expect(first.trustAllCerts).toBe(false);
  expect([first, second].map(({ source }) => new File(source.uri).textSync())).toEqual([
    'first',
    'second',
  ]);
});

test('the viewer keeps its page when Android loads the file again, and has no buttons that would', () => {
  const onPage = jest.fn();
  render(<PdfPages file={{ name: NAME, bytes: bytesOf('%PDF') }} zoom={1} onPage={onPage} />);
  const [[native]] = Pdf.mock.calls;
  native.onLoadComplete(5);
  native.onPageChanged(3, 5);
  native.onLoadComplete(5);
  expect(onPage.mock.calls.map(([{ page }]) => page)).toEqual([1, 3, 3]);
  expect(hasZoomButtons).toBe(!isAndroid);
});

test('an export that is cut leaves no file behind', async () => {
  let part;
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, file) => {
    (part = file).write('PK');
    throw failure('ERR_UNEXPECTED');
  });
  const link = { url: 'https://docs.example.com/exports/x', name: 'a.zip' };
  await expect(downloadLarge(link, {})).rejects.toMatchObject({ code: 'download_failed' });
  expect(part.exists).toBe(false);
});

test('a full cache drops the copy that was used longest ago', async () => {
  const scan = new Uint8Array(CACHE_BYTES / 2);
  const save = accessKey => saveCopy({ ...shelf, accessKey, extension: 'pdf' }, 'v1', scan);
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => now++);
  await tap('share');
  await save('older');
  await tap('share');
  await save('newer');
  const keys = (await copiesOf(shelf)).map(copy => copy.accessKey);
  expect(keys).toEqual([invoice.accessKey, 'newer']);
});

describe('an export', () => {
  const PATIENT = { timeout: 20_000 };
  const tally = { ...emptyTally(), count: 40, full: 40, xml: 40 };
  let progress, download;

  beforeEach(async () => {
    progress = { state: 'running', done: 10 };
    jest.spyOn(api, 'request').mockResolvedValue({ data: { tally, incompleteKeys: [] } });
    jest.spyOn(api, 'post').mockResolvedValue({ data: { id: 'one', url: '/x', name: 'Mes.zip' } });
    jest.spyOn(api, 'get').mockImplementation(async () => ({ data: { export: progress } }));
    jest.spyOn(api, 'delete').mockResolvedValue({});
    jest
      .spyOn(File, 'downloadFileAsync')
      .mockImplementation(() => new Promise((resolve, reject) => (download = { resolve, reject })));
    render(<ExportSheet title="01/2027" choice={{ companyId: 'bakery' }} />, { wrapper });
    fireEvent.press(await screen.findByRole('button', { name: 'Export' }, PATIENT));
    await screen.findByText('10 of 40 exported', {}, PATIENT);
  });

  test('keeps the screen awake for as long as it runs', async () => {
    expect(wakeLocks).toBe(1);
    progress = { state: 'finished', tally };
    await act(async () => download.resolve());
    await screen.findByText('Mes.zip', {}, PATIENT);
    expect(wakeLocks).toBe(0);
  });

  test('that did not reach the disk does not count as sent', async () => {
    await act(async () => download.reject(new Error('ENOSPC')));
    await screen.findByText(/The download did not finish/, {}, PATIENT);
    expect(api.delete).toHaveBeenCalledWith('/companies/bakery/exports/one');
  });
});
