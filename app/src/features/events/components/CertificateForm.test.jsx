import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { api } from '../../../api/client';
import '../strings';
import { CertificateForm } from './CertificateForm';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const copy = new File(Paths.cache, 'DocumentPicker', 'a1.pfx');

const save = (_name, request) =>
  request('company').then(
    () => true,
    () => false,
  );

test('the certificate is on the disk only while it is being uploaded, at each try', async () => {
  copy.create({ intermediates: true });
  copy.write('private key');
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'a1.pfx', uri: copy.uri }] });
  const append = jest.spyOn(FormData.prototype, 'append');
  const sent = [];
  jest.spyOn(api, 'post').mockImplementation(async url => {
    const { password, file } = Object.fromEntries(append.mock.calls);
    sent.push([url, password, await new File(file.uri).text()]);
    if (password !== 'segredo') throw new Error('wrong password');
  });

  render(<CertificateForm save={save} />);
  fireEvent.press(screen.getByText('Choose the certificate file'));
  await screen.findByText('a1.pfx');
  expect(copy.exists).toBe(false);

  for (const password of ['errada', 'segredo']) {
    fireEvent.changeText(screen.getByLabelText('Certificate password'), password);
    await act(async () =>
      fireEvent.press(screen.getByRole('button', { name: 'Upload certificate' })),
    );
    expect(sent.at(-1)).toEqual(['/companies/company/certificate', password, 'private key']);
    expect(copy.exists).toBe(false);
  }
  expect(screen.getByLabelText('Certificate password').props.value).toBe('');
});
