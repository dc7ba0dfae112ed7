import { composeKey } from '#core';
import { signUp } from '../../../../testing/apiClient.js';
import {
  corpusManifest,
  describeWithOutsideFiles,
  readOutside,
} from '../../../../testing/outsideFiles.js';
import { pdfOf } from '../../../../testing/samplePdfs.js';
import { startTestServer } from '../../../../testing/server.js';
import { createReader } from './index.js';

const KEYS = [composeKey({ number: 2 }), composeKey({ number: 1, model: '57' })];
const ROUTE = '/documents/extract-key';

let server;
let api;
beforeAll(async () => {
  server = await startTestServer();
  ({ api } = await signUp(server.url));
});
afterAll(() => server.close());

describe('POST /documents/extract-key', () => {
  test('gives the keys in page order', async () => {
    const pdf = await pdfOf(...KEYS.map(key => ({ barcodes: [key] })));
    expect(await api.upload(ROUTE, pdf)).toMatchObject({
      status: 200,
      body: { accessKey: KEYS[0], accessKeys: KEYS },
    });
  });

  test('says when there is none', async () => {
    expect(await api.upload(ROUTE, await pdfOf({}))).toMatchObject({
      status: 422,
      body: { code: 'no_key', message: 'No access key found in this file' },
    });
  });

  test('needs a signed-in user', async () => {
    expect((await server.api.upload(ROUTE, await pdfOf({}))).status).toBe(401);
  });
});

describe('the reader’s patience', () => {
  test.each([
    ['a file that takes too long is refused', { totalMs: 1 }, 'reading_timeout', 422],
    ['a file that never got its turn may be sent again', { waitMs: 1 }, 'reader_busy', 503],
  ])('%s', async (_, limits, code, status) => {
    const reader = createReader(limits);
    await expect(reader.extractKeys(await pdfOf({}))).rejects.toMatchObject({ code, status });
    await reader.close();
  });
});

describeWithOutsideFiles('public PDFs and pictures', () => {
  const files = corpusManifest().filter(({ file }) => !file.startsWith('xml/'));

  test.each(files)('$file: $expect', async ({ file, expect: outcome, keys, note }) => {
    const { body } = await api.upload(ROUTE, readOutside('corpus', file));
    const allowed = { import: [keys], refuse: [note?.match(/Refusal: (\w+)/)?.[1]] };
    expect(allowed[outcome] ?? [keys, 'no_key']).toContainEqual(body.accessKeys ?? body.code);
  });
});
