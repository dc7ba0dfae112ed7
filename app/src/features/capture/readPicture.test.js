import { composeKey } from '@taxdocs/core';
import { scanFromURLAsync } from 'expo-camera';
import { Image, Platform } from 'react-native';
import { readPicture } from './readPicture';

const key = composeKey({ number: 48213 });
const SIZE = { width: 1000, height: 300 };
const mockFiles = new Map();
const mockShades = new Uint8Array(SIZE.width * SIZE.height).fill(235);

jest.mock('expo-camera', () => ({ scanFromURLAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { bytes: async () => mockFiles.get(uri), delete: () => mockFiles.delete(uri) };
  },
}));
jest.mock('expo-image-manipulator', () => {
  const imageOf = (width, height, shadeAt) => ({
    width,
    height,
    shadeAt,
    release() {},
    async saveAsync() {
      const data = new Uint8Array(width * height * 4);
      for (let at = 0; at < width * height; at++)
        data.fill(shadeAt(at % width, (at / width) | 0), 4 * at, 4 * at + 4);
      const uri = `file:///${mockFiles.size}`;
      mockFiles.set(uri, require('jpeg-js').encode({ data, width, height }, 80).data);
      mockFiles.pixels += width * height;
      return { uri };
    },
  });
  function manipulate(source) {
    let image = source.shadeAt ? source : imageOf(1000, 300, (x, y) => mockShades[y * 1000 + x]);
    const edit = change => options => {
      image = imageOf(...change(image, options));
      return context;
    };
    const context = {
      resize: edit((from, { width, height }) => [
        width,
        height,
        (x, y) => from.shadeAt(((x * from.width) / width) | 0, ((y * from.height) / height) | 0),
      ]),
      rotate: edit(from => [
        from.height,
        from.width,
        (x, y) => from.shadeAt(y, from.height - 1 - x),
      ]),
      crop: edit((from, { originY, width, height }) => [
        width,
        height,
        (x, y) => from.shadeAt(x, y + originY),
      ]),
      renderAsync: async () => image,
      release() {},
    };
    return context;
  }
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
});

const read = async options =>
  (await readPicture({ uri: 'file:///photo.jpg' }, { onProgress() {}, ...options })).scans;

beforeAll(() => {
  const widths = jest.requireActual('bwip-js/node').raw('code128', key)[0].sbs;
  const row = widths.flatMap((width, index) => Array(width * 3).fill(index % 2 ? 235 : 20));
  for (let y = 80; y < 220; y++) mockShades.set(row, y * SIZE.width + 80);
});
beforeEach(() => {
  jest.spyOn(Image, 'getSize').mockResolvedValue(SIZE);
  mockFiles.pixels = 0;
});

test('a barcode beside what the system decodes is read too, unless one key is enough', async () => {
  const other = composeKey({ model: '65', number: 1 });
  const text = `https://sefaz.example/qr?p=${other}|3|1`;
  const code = Platform.select({
    ios: { type: 'qr', data: text },
    android: { type: 256, data: 'sefaz.example', raw: text },
  });
  scanFromURLAsync.mockResolvedValue([code]);
  expect(await read({ firstOnly: true })).toMatchObject([{ key: other }]);
  expect(mockFiles.pixels).toBe(0);
  expect(await read()).toMatchObject([{ key: other }, { key }]);
  expect(scanFromURLAsync).toHaveBeenCalledWith('file:///photo.jpg', ['code128', 'qr']);
});

test('a barcode that the system cannot read is read from a fifth of the pixels, and leaves no file', async () => {
  if (Platform.OS === 'ios') scanFromURLAsync.mockResolvedValue([]);
  else scanFromURLAsync.mockRejectedValue(new Error('MLKit is not available'));
  expect(await read({ firstOnly: true })).toMatchObject([{ key }]);
  expect(mockFiles.pixels).toBe((SIZE.width * SIZE.height) / 5);
  expect(mockFiles.size).toBe(0);
});

test('a broken or huge picture is refused with its cause', async () => {
  Image.getSize.mockRejectedValueOnce(new Error('Failed to get the size'));
  await expect(read()).rejects.toMatchObject({ code: 'image_broken' });
  Image.getSize.mockResolvedValueOnce({ width: 9000, height: 7200 });
  await expect(read()).rejects.toMatchObject({ code: 'image_too_large' });
});
