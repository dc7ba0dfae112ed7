import { composeKey, groupKey } from '@taxdocs/core';
import { extractTextFromImage } from 'expo-text-extractor';
import { recognizeKeys } from './digits';

// An image here is the part of the paper that it shows, and how it is turned.
const mockFiles = new Map();
const mockImages = new Set();

jest.mock('expo-text-extractor', () => ({ extractTextFromImage: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    const base64 = async () => JSON.stringify(mockFiles.get(uri));
    return { uri, base64, delete: () => mockFiles.delete(uri) };
  },
}));
jest.mock('expo-image-manipulator', () => {
  function manipulate(source) {
    const view = { ...(source.view ?? { top: 0, width: 2000, height: 2800, turn: 0 }) };
    const edit = change => options => Object.assign(view, change(options)) && context;
    const context = {
      resize: edit(() => ({})),
      rotate: edit(turn => ({ turn })),
      crop: edit(({ originY, width, height }) => ({ top: view.top + originY, width, height })),
      release() {},
      async renderAsync() {
        const uri = `file:///cache/${Math.random()}.jpg`;
        const saveAsync = async () => mockFiles.set(uri, view) && { uri };
        const image = { ...view, view, saveAsync, release: () => mockImages.delete(image) };
        mockImages.add(image);
        return image;
      },
    };
    return context;
  }
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
});

const note = composeKey({ number: 48213 });
const freight = composeKey({ model: '57', number: 911 });

/** Vision gives a string for each line, and ML Kit one for each block of lines; neither gives places. */
function show(lines, { upAt = 0 } = {}) {
  extractTextFromImage.mockImplementation(async uri => {
    const { top, height, turn } = mockFiles.get(uri);
    const seen = Object.entries(lines).filter(
      ([y]) => turn === upAt && y >= top && +y + 30 <= top + height,
    );
    return seen.map(([, text]) => text);
  });
  return recognizeKeys({ uri: 'file:///photo.jpg' }, {});
}

const form = (title, printed) => ({
  100: title,
  560: 'CHAVE DE ACESSO',
  600: `${printed}\nConsulta de autenticidade no portal nacional`,
});
const DANFE = 'DANFE\nDocumento Auxiliar da Nota Fiscal Eletrônica';

afterEach(() => expect([mockFiles.size, mockImages.size]).toEqual([0, 0]));

test('a form that lies on its side gives its key, with the strip that it is printed on', async () => {
  const [{ crop, ...found }] = await show(form(DANFE, groupKey(note)), { upAt: 90 });
  expect(found).toEqual({ characters: note, confirmable: true });
  const { top, height } = JSON.parse(crop.replace('data:image/jpeg;base64,', ''));
  expect([top <= 600, top + height >= 630, height <= 200]).toEqual([true, true, true]);
});

test('the notes that a DACTE lists are not its own, whether or not its key can be read', async () => {
  const dacte = printed => ({
    ...form('DACTE\nDocumento Auxiliar do Conhecimento de Transporte', printed),
    1900: `DOCUMENTOS ORIGINÁRIOS\n${note}`,
  });
  expect(await show(dacte(groupKey(freight)))).toMatchObject([{ characters: freight }]);
  expect(await show(dacte(''))).toEqual([]);
});

test.each([
  ['a wrong digit', note.slice(0, 43) + ((Number(note[43]) + 1) % 10)],
  ['a lost digit', note.slice(0, 30) + note.slice(31)],
])('%s is a near miss, left as it was read', async (_, characters) => {
  expect(await show(form(DANFE, groupKey(characters)))).toMatchObject([
    { characters, confirmable: false },
  ]);
});

test('a recognizer that lacks its model is a failure, not an empty page', async () => {
  extractTextFromImage.mockRejectedValue(new Error('Waiting for the text optional module'));
  await expect(recognizeKeys({ uri: 'file:///photo.jpg' }, {})).rejects.toThrow('optional module');
});
