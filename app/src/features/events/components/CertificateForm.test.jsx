import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { api } from '../../../api/client';
import '../strings';
import { CertificateForm } from './CertificateForm';

const URI = 'file:///cache/DocumentPicker/a1.pfx';
const mockDeleted = [];

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({
    canceled: false,
    assets: [{ name: 'a1.pfx', uri: 'file:///cache/DocumentPicker/a1.pfx' }],
  }),
}));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { exists: true, delete: () => mockDeleted.push(uri) };
  },
}));

const save = (_name, request) => request('company').then(() => true);

async function choose() {
  mockDeleted.length = 0;
  render(<CertificateForm save={save} />);
  fireEvent.press(screen.getByText('Choose the certificate file'));
  await screen.findByText('a1.pfx');
}

test("the picker's copy is uploaded with its password, and then erased from the phone", async () => {
  const post = jest.spyOn(api, 'post').mockResolvedValue({});
  const append = jest.spyOn(FormData.prototype, 'append');
  await choose();
  fireEvent.changeText(screen.getByLabelText('Certificate password'), 'segredo');
  expect(mockDeleted).toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'Upload certificate' }));
  await waitFor(() => expect(mockDeleted).toEqual([URI]));
  expect(post.mock.calls[0][0]).toBe('/companies/company/certificate');
  expect(Object.fromEntries(append.mock.calls)).toMatchObject({
    password: 'segredo',
    file: { uri: URI },
  });
  expect(screen.getByLabelText('Certificate password').props.value).toBe('');
});

test('leaving without uploading erases the copy too', async () => {
  await choose();
  screen.unmount();
  expect(mockDeleted).toEqual([URI]);
});
