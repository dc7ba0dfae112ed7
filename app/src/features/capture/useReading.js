import { createScanStream, isNoise, readScan } from '@taxdocs/core';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describeError';
import { erasePhoto } from '../../platform/keptFiles';
import { readPicture } from './readPicture';
import { captureOf } from './tray';

const PHOTO_AFTER_MS = 4000;

/**
 * Turns what the camera, a photo or a handheld scanner finds into `onCapture(capture, { quiet })`
 * and signals. While `heldKey` is set the camera passes over other keys, which stay news for later.
 */
export function useReading({ onCapture, give, heldKey }) {
  const { t } = useTranslation();
  const [stream] = useState(createScanStream);
  const [stalled, setStalled] = useState(false);
  const [progress, setProgress] = useState(null);
  const photo = useRef(null);

  useEffect(() => {
    const openedAt = Date.now();
    const isStalled = () => Date.now() - Math.max(openedAt, stream.lastKeyAt()) > PHOTO_AFTER_MS;
    const timer = setInterval(() => setStalled(isStalled()), 500);
    return () => {
      clearInterval(timer);
      photo.current?.abort();
    };
  }, [stream]);

  function take(scan, source, how) {
    if (!scan.ok) return give(scan.half ? 'info' : 'bad', describeError(scan));
    onCapture({ ...captureOf(scan, source), ...how }, { quiet: scan.quiet });
  }

  function onCode({ text, isQr }) {
    const scan = stream.see(text, Date.now());
    if (!scan) return;
    if (heldKey && scan.key !== heldKey) stream.forget(scan.key ?? text);
    else take(scan, isQr ? 'qrcode' : 'barcode');
  }

  function onText(text, how) {
    const scan = stream.enter(text, Date.now());
    if (isNoise(scan)) return give('bad', t('capture.camera.notAKey'));
    const source = /[|=]/.test(text) ? 'qrcode' : 'barcode';
    for (const each of scan.keys?.map(readScan) ?? [scan]) take(each, source, how);
  }

  async function readPhoto(takePhoto) {
    const { signal } = (photo.current = new AbortController());
    setProgress(0);
    try {
      const file = await takePhoto();
      const scans = await readPicture(file, { signal, onProgress: setProgress }).finally(() =>
        erasePhoto(file),
      );
      for (const scan of signal.aborted ? [] : scans) {
        // The sheet is still in view, and must not count as a repeat when the camera reads it too.
        stream.see(scan.key, Date.now());
        take(scan, 'image');
      }
    } catch (error) {
      const found = error.details && !isNoise({ ...error.details, code: error.code });
      if (!signal.aborted)
        give('bad', found ? describeError(error) : t('capture.camera.emptyPhoto'));
    } finally {
      setProgress(null);
    }
  }

  return { onCode, onText, readPhoto, stalled, progress };
}
