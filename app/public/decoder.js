// The panel's barcode decoder. It is a worker, so that reading a frame never holds up the screen.
importScripts('/vendor/zxing/index.js');

const { prepareZXingModule, readBarcodes } = self.ZXingWASM;
const OPTIONS = { formats: ['Code128', 'QRCode'], textMode: 'Plain', tryInvert: false };

const loading = prepareZXingModule({
  // Left alone, the library fetches its WebAssembly from a CDN.
  overrides: { locateFile: name => `/vendor/zxing/${name}` },
  fireImmediately: true,
  // WebAssembly is compiled as it is first used, so a blank frame spares the first real one.
}).then(() => readBarcodes(new ImageData(1280, 720), OPTIONS));

self.onmessage = async ({ data: { pixels, options }, ports: [reply] }) => {
  try {
    await loading;
    const found = pixels ? await readBarcodes(pixels, { ...OPTIONS, ...options }) : [];
    reply.postMessage(found.map(({ text, format }) => ({ text, isQr: format !== 'Code128' })));
  } catch {
    reply.postMessage(null);
  }
};
