const waiting = new Set();
let worker = null;

/** The next call starts a new worker, which may load once the connection is back. */
function giveUp() {
  worker?.terminate();
  worker = null;
  waiting.forEach(reject => reject(new Error('The barcode decoder failed')));
  waiting.clear();
}

/** The codes in some ImageData, which is given away, as `{ text, isQr }`. */
export const decodePixels = (pixels, options) =>
  new Promise((resolve, reject) => {
    worker ??= new Worker('/decoder.js');
    worker.onerror = event => {
      event.preventDefault();
      giveUp();
    };
    waiting.add(reject);
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data: codes }) => {
      port1.close();
      if (!codes) return giveUp();
      waiting.delete(reject);
      resolve(codes);
    };
    worker.postMessage({ pixels, options }, pixels ? [port2, pixels.data.buffer] : [port2]);
  });

/** Loads the decoder ahead of its use, so that scanning starts at once and works offline. */
export const prepareDecoder = () => decodePixels(null);

/** A video's frame or a bitmap as ImageData, on white, as a transparent PNG is meant to be seen. */
export function pixelsOf(source, width, height, canvas = document.createElement('canvas')) {
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return context.getImageData(0, 0, width, height);
}
