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
  const imageOf = ({ originY, width, height }) => ({
    width,
    height,
    release() {},
    async saveAsync() {
      const first = originY * width * 4;
      const data = new Uint8Array(width * height * 4).map((_, at) => mockShades[(first + at) >> 2]);
      mockFiles.set(
        `file:///${originY}`,
        require('jpeg-js').encode({ data, width, height }, 90).data,
      );
      return { uri: `file:///${originY}` };
    },
  });
  const manipulate = () => {
    let area = { originY: 0, width: 1000, height: 300 };
    return {
      resize() {},
      release() {},
      crop: to => (area = to),
      renderAsync: async () => imageOf(area),
    };
  };
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
});

const read = () => readPicture({ uri: 'file:///photo.jpg' }, { onProgress() {} });

beforeAll(() => {
  const widths = jest.requireActual('bwip-js/node').raw('code128', key)[0].sbs;
  const row = widths.flatMap((width, index) => Array(width * 3).fill(index % 2 ? 235 : 20));
  for (let y = 80; y < 220; y++) mockShades.set(row, y * SIZE.width + 80);
});
beforeEach(() => jest.spyOn(Image, 'getSize').mockResolvedValue(SIZE));

test('what the system decodes is enough', async () => {
  const other = composeKey({ model: '65', number: 1 });
  const text = `https://sefaz.example/qr?p=${other}|3|1`;
  const code = Platform.select({
    ios: { type: 'qr', data: text },
    android: { type: 256, data: 'sefaz.example', raw: text },
  });
  scanFromURLAsync.mockResolvedValue([code]);
  expect(await read()).toMatchObject([{ key: other }]);
  expect(scanFromURLAsync).toHaveBeenCalledWith('file:///photo.jpg', ['code128', 'qr']);
});

test('a barcode that the system cannot read goes to the still reader, and leaves no file', async () => {
  if (Platform.OS === 'ios') scanFromURLAsync.mockResolvedValue([]);
  else scanFromURLAsync.mockRejectedValue(new Error('MLKit is not available'));
  expect(await read()).toMatchObject([{ key }]);
  expect(mockFiles.size).toBe(0);
});

test('a broken or huge picture is refused with its cause', async () => {
  Image.getSize.mockRejectedValueOnce(new Error('Failed to get the size'));
  await expect(read()).rejects.toMatchObject({ code: 'image_broken' });
  Image.getSize.mockResolvedValueOnce({ width: 9000, height: 6000 });
  await expect(read()).rejects.toMatchObject({ code: 'image_too_large' });
});
