import path from 'node:path';
import { readSettings } from './settings.js';

test('with nothing set, the server is a sandbox on loopback', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    PORT: 3000,
    HOST: '127.0.0.1',
    AUTHORITY: 'sandbox',
    DATA_DIR: path.resolve('data'),
    TRUST_PROXY: 0,
  });
});

test('padding around a value and a slash after an address make no difference', () => {
  expect(
    readSettings({ AUTHORITY: 'production\r', PUBLIC_URL: ' https://docs.example.com/ ' }),
  ).toMatchObject({ AUTHORITY: 'production', PUBLIC_URL: 'https://docs.example.com' });
});

test('every wrong setting is named at once, and its value is not repeated', () => {
  const read = () =>
    readSettings({
      PORT: 'eighty',
      AUTHORITY: 'prod',
      DATABASE_URL: 'mysql://user:secret@host/db',
      TLS_KEY_FILE: 'key.pem',
    });
  expect(read).toThrow(
    /PORT must be a whole number.*DATABASE_URL must be.*AUTHORITY must be one of: sandbox.*TLS_KEY_FILE also needs TLS_CERT_FILE/s,
  );
  expect(read).not.toThrow(/secret/);
});
