import { readBarcodes } from '@taxdocs/core';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { decodePixels, pixelsOf, prepareDecoder } from './decoder';
import { toGrey } from './grey';

// expo-camera's browser view asks for no resolution, and a key's 277 modules blur at 640 by 480.
const WANTED = {
  video: { facingMode: 'environment', width: { ideal: 1920 }, height: { ideal: 1080 } },
};

const GOODS = { formats: ['EAN13', 'EAN8', 'UPCA', 'ITF', 'Code128', 'DataMatrix'] };

const REST_MS = 40;

/** The decoder misses tilted and shadowed barcodes, so the still reader gets a frame this often. */
const STILL_READER_MS = 700;

const PROBLEMS = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'missing',
  OverconstrainedError: 'missing',
};

/** A page cannot open the browser's settings. */
export const openCameraSettings = null;

/** A camera's first frames are black, and decoding them would delay the first that is not. */
function isBlack({ data }) {
  for (let at = 0; at < data.length; at += 4 * 997) if (data[at + 1] > 8) return false;
  return true;
}

function frameOf(video, canvas) {
  if (video.readyState < video.HAVE_CURRENT_DATA || !video.videoWidth) return null;
  const pixels = pixelsOf(video, video.videoWidth, video.videoHeight, canvas);
  return isBlack(pixels) ? null : pixels;
}

async function scanFrames(video, signal, goods, onCode) {
  const canvas = document.createElement('canvas');
  const startedAt = Date.now();
  let lastTry = startedAt;
  await prepareDecoder();
  while (!signal.aborted) {
    const pixels = frameOf(video, canvas);
    if (pixels) {
      const grey = !goods && Date.now() - lastTry > STILL_READER_MS && toGrey(pixels);
      const codes = await decodePixels(pixels, goods ? GOODS : {});
      if (grey && !codes.length) {
        const texts = await readBarcodes(grey, { signal });
        codes.push(...texts.map(text => ({ text, isQr: false })));
      }
      if (grey || codes.length) lastTry = Date.now();
      if (!signal.aborted) codes.forEach(onCode);
    }
    const isStarting = !pixels && Date.now() - startedAt < 1000;
    await new Promise(resolve => setTimeout(resolve, isStarting ? 8 : REST_MS));
  }
}

const stopAll = stream => stream.getTracks().forEach(track => track.stop());

/** See CameraPreview.jsx. */
export function CameraPreview({ active, goods, torch, zoom, onCode, onStatus, ref }) {
  const video = useRef(null);
  const [track, setTrack] = useState(null);
  const report = useEffectEvent(code => onCode(code));

  useEffect(() => {
    if (!active) return;
    const session = new AbortController();
    const { signal } = session;
    const fail = problem => {
      if (!signal.aborted) onStatus({ problem });
      session.abort();
    };

    function start(stream) {
      if (signal.aborted) return stopAll(stream);
      signal.addEventListener('abort', () => stopAll(stream));
      const [camera] = stream.getVideoTracks();
      camera.onended = () => fail('unavailable');
      video.current.srcObject = stream;
      const abilities = camera.getCapabilities?.() ?? {};
      setTrack(camera);
      onStatus({
        ready: true,
        hasTorch: Boolean(abilities.torch),
        hasZoom: abilities.zoom?.max > 1,
      });
      scanFrames(video.current, signal, goods, code => report(code)).catch(() => fail('decoder'));
    }

    onStatus({});
    if (!navigator.mediaDevices) fail('insecure');
    navigator.mediaDevices
      ?.getUserMedia(WANTED)
      .then(start, error => fail(PROBLEMS[error.name] ?? 'unavailable'));
    return () => session.abort();
  }, [active, goods, onStatus]);

  useEffect(() => {
    const { torch: hasTorch, zoom: range } = track?.getCapabilities?.() ?? {};
    const advanced = [
      hasTorch && { torch },
      // Webcams count zoom in units of their own, from 100 say.
      range && { zoom: Math.min(range.max, zoom * Math.max(1, range.min)) },
    ].filter(Boolean);
    // The call rejects when the camera was released meanwhile.
    if (advanced.length) track.applyConstraints({ ...WANTED.video, advanced }).catch(() => {});
  }, [track, torch, zoom]);

  useImperativeHandle(ref, () => ({
    // A photo has the sensor's full resolution, where the browser can take one.
    async takePhoto() {
      const photo =
        window.ImageCapture && (await new ImageCapture(track).takePhoto().catch(() => null));
      if (photo) return photo;
      const canvas = document.createElement('canvas');
      pixelsOf(video.current, video.current.videoWidth, video.current.videoHeight, canvas);
      return new Promise(resolve => canvas.toBlob(resolve));
    },
  }));

  const mirrored = track?.getSettings().facingMode === 'user';
  const style = { ...FILL, transform: mirrored ? 'scaleX(-1)' : 'none' };
  return <video ref={video} aria-hidden autoPlay muted playsInline style={style} />;
}

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };
