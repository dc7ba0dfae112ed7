import { Camera, CameraView } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

// Android reports one code a frame, so any other kind would mask the key.
const SCANNER = { barcodeTypes: ['code128', 'qr'] };
const GOODS = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'itf14', 'code128', 'datamatrix'] };

/**
 * expo-camera's zoom is a share of a maximum that it does not reveal: a power of it on iOS, and a
 * multiple on Android. With these usual maxima, a magnification comes out about right.
 */
const shareOf = zoom =>
  Platform.OS === 'ios' ? Math.log(zoom) / Math.log(100) : zoom === 1 ? 0 : zoom / 10;

export const openCameraSettings = openSettings;

/** Asks once. After that it only looks, each time that the user comes back (from Settings, say). */
function usePermission(active) {
  const [granted, setGranted] = useState(null);
  const asking = useRef(null);
  useEffect(() => {
    if (!active) return;
    const answer = asking.current
      ? asking.current.then(Camera.getCameraPermissionsAsync)
      : (asking.current = Camera.requestCameraPermissionsAsync());
    answer.then(
      permission => setGranted(permission.granted),
      () => setGranted(false),
    );
  }, [active]);
  return granted;
}

/**
 * The live picture. `onCode` gets `{ text, isQr }` for each code in each frame, and `onStatus` gets
 * `{ ready, hasTorch, hasZoom }` or `{ problem }`. The camera is held only while `active`.
 * With `goods` it reads the codes on products and boxes, and not those on documents.
 */
export function CameraPreview({ active, goods, torch, zoom, onCode, onStatus, ref }) {
  const camera = useRef(null);
  const granted = usePermission(active);
  const running = active && granted;

  useEffect(() => {
    onStatus(granted === false ? { problem: 'denied' } : {});
  }, [granted, running, onStatus]);

  useImperativeHandle(ref, () => ({
    takePhoto: () => camera.current.takePictureAsync({ quality: 0.9, shutterSound: false }),
  }));

  if (!running) return null;
  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      zoom={shareOf(zoom)}
      barcodeScannerSettings={goods ? GOODS : SCANNER}
      // Android's `data` is a text for display, which can differ from what the code holds.
      onBarcodeScanned={({ type, raw, data }) => onCode({ text: raw ?? data, isQr: type === 'qr' })}
      onCameraReady={() => onStatus({ ready: true, hasTorch: true, hasZoom: true })}
      onMountError={() => onStatus({ problem: 'unavailable' })}
    />
  );
}
