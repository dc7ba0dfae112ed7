import path from 'node:path';
import { Linter } from 'eslint';
import { layers } from './layers.js';

const config = {
  plugins: { taxdocs: { rules: { layers } } },
  rules: { 'taxdocs/layers': 'error' },
};

/** What the rule says of a file that holds only this import. */
const planted = (file, source) =>
  new Linter()
    .verify(`import '${source}';`, config, path.resolve(file))
    .map(({ message }) => message);

test.each([
  ['server/src/base/planted.js', '../documents/records/records.js', /upward, from "base"/],
  ['app/src/store/planted.js', '../features/capture', /upward, from "store" to "features"/],
  [
    'server/src/authority/sefaz/planted.js',
    '../consultation/requests.js',
    /circle: sefaz → consultation → sefaz/,
  ],
  ['app/src/features/standing/planted.js', '../documents', /circle: standing → documents/],
  ['core/src/formats.js', './index.js', /circle: formats.js → index.js → formats.js/],
  ['app/src/features/documents/planted.js', '../standing/labels', /"standing" through its index/],
  ['app/src/navigation/planted.js', '../features/standing/labels', /"standing" through its index/],
  ['app/src/sync/planted.js', '../../../server/src/server.js', /meet only in core/],
  ['server/src/planted.js', './base/clock.js', /"planted.js" has no place/],
])('%s may not import %s', (file, source, message) => {
  expect(planted(file, source)).toEqual([expect.stringMatching(message)]);
});

test.each([
  ['server/src/api/planted.js', '../base/clock.js'],
  ['server/src/authority/consultation/planted.js', '../sefaz/client.js'],
  ['app/src/features/documents/planted.js', '../standing'],
])('%s may import %s', (file, source) => {
  expect(planted(file, source)).toEqual([]);
});
