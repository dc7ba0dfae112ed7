import { act, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Platform } from 'react-native';
import { CameraPreview } from './CameraPreview';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
}));

const onCode = jest.fn();
const onStatus = jest.fn();
const preview = props => (
  <CameraPreview active torch={false} zoom={1} onCode={onCode} onStatus={onStatus} {...props} />
);
const camera = () => screen.UNSAFE_queryByType('CameraView');
const settle = () => act(async () => {});

async function start(granted, props) {
  jest.clearAllMocks();
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted });
  render(preview(props));
  await settle();
}

test('a code is reported as it was printed, from this platform’s event', async () => {
  await start(true);
  const text = 'https://sefaz.example/qr?p=1|3|1';
  const place = {
    bounds: { origin: { x: 1, y: 1 }, size: { width: 9, height: 9 } },
    cornerPoints: [],
  };
  const own = Platform.select({
    ios: { data: text },
    android: { data: 'sefaz.example', raw: text, extra: {} },
  });
  camera().props.onBarcodeScanned({ type: 'qr', ...place, ...own });
  camera().props.onBarcodeScanned({ type: 'code128', ...place, data: '3527' });
  expect(onCode.mock.calls).toEqual([[{ text, isQr: true }], [{ text: '3527', isQr: false }]]);
  expect(camera().props.barcodeScannerSettings.barcodeTypes).toEqual(['code128', 'qr']);
});

test('zoom follows this platform’s scale, and 1× is none', async () => {
  await start(true, { zoom: 2 });
  const { zoom } = camera().props;
  expect(Platform.OS === 'ios' ? 100 ** zoom : 10 * zoom).toBeCloseTo(2);
  screen.rerender(preview());
  expect(camera().props.zoom).toBe(0);
});

test('permission is asked once, and one granted in Settings is noticed on return', async () => {
  await start(false);
  expect(onStatus).toHaveBeenLastCalledWith({ problem: 'denied' });
  screen.rerender(preview({ active: false }));
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
  screen.rerender(preview());
  await settle();
  expect(camera()).not.toBeNull();
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('the camera is released while hidden', async () => {
  await start(true);
  screen.rerender(preview({ active: false }));
  expect(camera()).toBeNull();
});

test('a camera that fails is explained, until it starts after all', async () => {
  await start(true);
  camera().props.onMountError({ message: 'Camera session was reset' });
  expect(onStatus).toHaveBeenLastCalledWith({ problem: 'unavailable' });
  camera().props.onCameraReady();
  expect(onStatus).toHaveBeenLastCalledWith(expect.objectContaining({ ready: true }));
});
