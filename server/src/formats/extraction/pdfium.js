// PDFium's C interface. The package's own classes leave every page open, and cannot cap memory.
import { PDFiumModule } from '@hyzyla/pdfium';
import { LIMITS, Refusal } from '#core';

const MB = 1024 * 1024;
const WASM_PAGE = 64 * 1024;
const MOST_MEMORY = 128 * MB;

/** WebAssembly memory never shrinks, so an engine that grew past this is thrown away. */
const KEPT_MEMORY = 48 * MB + LIMITS.fileBytes;

const LOCKED_ERRORS = [4, 5];
const OBJECT = { text: 1, image: 3 };
const GREY_BITMAP = 1;
const WITH_ANNOTATIONS_IN_GREY = 0x01 | 0x08;

let spareEngine;

async function startEngine() {
  const engine = await PDFiumModule({ print() {}, printErr() {} });
  const { memory } = engine.wasmExports;
  const grow = memory.grow.bind(memory);
  memory.grow = pages => {
    engine.starved = memory.buffer.byteLength + pages * WASM_PAGE > MOST_MEMORY;
    if (engine.starved) throw new RangeError('The PDF engine is at its memory cap');
    return grow(pages);
  };
  engine._FPDF_InitLibrary();
  return engine;
}

/** Lends `use` some of the engine's memory, and gives what it returns. */
function withMemory(engine, size, use) {
  const pointer = engine.wasmExports.malloc(size);
  if (!pointer) throw new Refusal('reading_too_heavy');
  const result = use(pointer);
  engine.wasmExports.free(pointer);
  return result;
}

const bytesAt = (engine, pointer, size) => Buffer.from(engine.HEAPU8.buffer, pointer, size);

function textOf(engine, page) {
  const textPage = engine._FPDFText_LoadPage(page);
  const count = Math.max(0, engine._FPDFText_CountChars(textPage));
  const text = withMemory(engine, 2 * count + 2, pointer => {
    const written = engine._FPDFText_GetText(textPage, 0, count, pointer);
    return bytesAt(engine, pointer, 2 * Math.max(0, written - 1)).toString('utf16le');
  });
  engine._FPDFText_ClosePage(textPage);
  return text;
}

function render(engine, page, dpi, mostPixels) {
  const [across, down] = [engine._FPDF_GetPageWidth(page), engine._FPDF_GetPageHeight(page)];
  const scale = Math.min(dpi / 72, Math.sqrt(mostPixels / (across * down)));
  const [width, height] = [Math.ceil(across * scale), Math.ceil(down * scale)];
  return withMemory(engine, width * height, pointer => {
    engine.HEAPU8.fill(255, pointer, pointer + width * height);
    const bitmap = engine._FPDFBitmap_CreateEx(width, height, GREY_BITMAP, pointer, width);
    engine._FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, WITH_ANNOTATIONS_IN_GREY);
    engine._FPDFBitmap_Destroy(bitmap);
    return { data: engine.HEAPU8.slice(pointer, pointer + width * height), width, height };
  });
}

/** The JPEG file of a page that is one scan or photograph, perhaps under recognized text. */
function jpegOf(engine, page) {
  const drawn = [];
  for (let i = engine._FPDFPage_CountObjects(page) - 1; i >= 0 && drawn.length < 2; i--) {
    const object = engine._FPDFPage_GetObject(page, i);
    if (engine._FPDFPageObj_GetType(object) !== OBJECT.text) drawn.push(object);
  }
  if (drawn.length !== 1 || engine._FPDFPageObj_GetType(drawn[0]) !== OBJECT.image) return null;
  const size = engine._FPDFImageObj_GetImageDataDecoded(drawn[0], 0, 0);
  return withMemory(engine, size + 2, pointer => {
    engine._FPDFImageObj_GetImageDataDecoded(drawn[0], pointer, size);
    const data = bytesAt(engine, pointer, size);
    return data[0] === 0xff && data[1] === 0xd8 ? Buffer.from(data) : null;
  });
}

function describePdf(engine, document) {
  const onPage =
    read =>
    (index, ...options) => {
      const page = engine._FPDF_LoadPage(document, index);
      if (!page) throw new Refusal('pdf_broken');
      const result = read(engine, page, ...options);
      engine._FPDF_ClosePage(page);
      return result;
    };
  const pageCount = engine._FPDF_GetPageCount(document);
  if (pageCount > LIMITS.pdfPages) throw new Refusal('pdf_too_long');
  return { pageCount, textOf: onPage(textOf), render: onPage(render), jpegOf: onPage(jpegOf) };
}

/** Opens a PDF for `use`, which gets its `pageCount` and the functions that read a page. */
export async function withPdf(bytes, use) {
  const engine = spareEngine ?? (await startEngine());
  spareEngine = null;
  const pointer = engine.wasmExports.malloc(bytes.length);
  engine.HEAPU8.set(bytes, pointer);
  let document = 0;
  let crashed = false;
  try {
    document = engine._FPDF_LoadMemDocument(pointer, bytes.length, 0);
    if (document) return await use(describePdf(engine, document));
    throw new Refusal(
      LOCKED_ERRORS.includes(engine._FPDF_GetLastError()) ? 'pdf_locked' : 'pdf_broken',
    );
  } catch (error) {
    crashed = error instanceof WebAssembly.RuntimeError || error instanceof RangeError;
    if (engine.starved) throw new Refusal('reading_too_heavy');
    throw crashed ? new Refusal('pdf_broken') : error;
  } finally {
    if (!crashed && engine.HEAPU8.length <= KEPT_MEMORY && !engine.starved) {
      engine._FPDF_CloseDocument(document);
      engine.wasmExports.free(pointer);
      spareEngine = engine;
    }
  }
}
