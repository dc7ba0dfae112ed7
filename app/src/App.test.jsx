import AsyncStorage from '@react-native-async-storage/async-storage';
import { capturedDocument } from '@taxdocs/core';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Modal } from 'react-native';
import { api } from './api/client';
import { App } from './App';
import { notify } from './components';

jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => JSON.stringify({ token: 't', refreshToken: 'r', user: { id: 'ana' } }),
}));
jest.mock('react-native-pdf', () => 'Pdf');
// Jest lays nothing out, and FlashList draws no row without a size.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

const company = {
  id: 'bakery',
  name: 'Padaria Sol',
  cnpj: '11222333000181',
  uf: 'SP',
  role: 'admin',
  certificate: { validUntil: '2099-01-01' },
};
const invoice = {
  ...capturedDocument({
    accessKey: '35270111222333000181550010000482131739204154',
    source: 'barcode',
  }),
  id: 'invoice',
  companyId: company.id,
  createdAt: '2024-05-02T12:00:00Z',
  issuerName: 'Moinho Azul',
  status: 'authorized',
  verdict: 'authorized',
  events: [],
};
const REPLIES = {
  '/health': { databaseId: 'one', authority: 'sandbox' },
  '/companies': { items: [company] },
  '/companies/bakery/changes': { items: [invoice], cursor: 1, epoch: 'first', more: false },
};

api.defaults.adapter = async config => {
  if (!REPLIES[config.url]) throw new AxiosError('no reply', undefined, config);
  return { status: 200, data: REPLIES[config.url], config, headers: {} };
};

const SLOW = { timeout: 20_000 };

/** A text outside <Text> is lost on a phone, and passes unnoticed in a browser. */
function strayTexts(node) {
  if (typeof node === 'string') return [node];
  if (node.type === 'Text') return [];
  return (node.children ?? []).flatMap(strayTexts);
}

async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name }, SLOW);
  expect([screen.toJSON()].flat().flatMap(strayTexts)).toEqual([]);
  await act(async () => void fireEvent.press(control));
}

const openModals = () => screen.UNSAFE_getAllByType(Modal).filter(modal => modal.props.visible);

test('the whole app opens signed in, and leads through a document, a batch and every tab', async () => {
  const errors = jest.spyOn(console, 'error');
  await AsyncStorage.multiSet([
    ['serverAddress', '"https://docs.example.com"'],
    ['language', '"en"'],
  ]);
  render(<App />);

  await press(/Moinho Azul/);
  await screen.findByRole('button', { name: 'Share PDF' }, SLOW);
  await press('Back');

  fireEvent(await screen.findByRole('button', { name: /Moinho Azul/ }, SLOW), 'longPress');
  await press('Manifest');
  fireEvent(openModals()[0], 'show');
  act(() => notify.info('An answer came'));
  expect(screen.queryByText('An answer came')).toBeNull();
  await press(/^Confirm/, 'radio');
  await press('Submit');
  await screen.findByText('An answer came', {}, SLOW);
  await press('Close');

  await press('Bookmarks', 'tab');
  await screen.findByText('0 documents');
  await press(/^Pending/, 'tab');
  await screen.findByRole('heading', { name: /^Pending/ });
  await press('Settings', 'tab');
  await screen.findByRole('button', { name: /Sign out/ });

  const unexpected = errors.mock.calls.filter(([text]) => !/not wrapped in act/.test(text));
  expect(unexpected).toEqual([]);
});
