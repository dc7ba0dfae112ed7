import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

const VENDOR = '/vendor/pdfjs';
const GAP = 12;
const WIDEST = 900;
/** A till roll would fill a desk's screen, so no page starts at more than this times its real size. */
const LARGEST_SCALE = 2;
/** Safari draws nothing on a larger canvas. */
const MOST_PIXELS = 16_000_000;

export const hasZoomButtons = true;

let loading = null;
let attempts = 0;

async function loadViewer() {
  // A browser remembers that a module failed, so each attempt has an address of its own.
  const pdfjs = await import(/* @metro-ignore */ `${VENDOR}/pdf.mjs?${attempts++}`);
  pdfjs.GlobalWorkerOptions.workerSrc = `${VENDOR}/worker.mjs`;
  const worker = new pdfjs.PDFWorker();
  await worker.promise;
  return { pdfjs, worker };
}

/** Loads pdf.js and keeps its worker, so that viewing goes on working offline. */
export const prepareViewer = () =>
  (loading ??= loadViewer().catch(() => {
    loading = null;
    throw { code: 'unreachable' };
  }));

/** Drawn only while near the window, so that a long PDF holds few canvases. */
function Page({ page, width, scroller }) {
  const holder = useRef(null);
  const [near, setNear] = useState(false);
  const size = page.getViewport({ scale: 1 });

  useEffect(() => {
    const observer = new IntersectionObserver(entries => setNear(entries.at(-1).isIntersecting), {
      root: scroller.current,
      rootMargin: '100%',
    });
    observer.observe(holder.current);
    return () => observer.disconnect();
  }, [scroller]);

  useEffect(() => {
    const frame = holder.current;
    if (!near) return void frame.replaceChildren();
    // At least twice over, since the small print of a DANFE blurs at one pixel a point.
    const wanted = (width / size.width) * Math.max(2, devicePixelRatio);
    const viewport = page.getViewport({
      scale: Math.min(wanted, Math.sqrt(MOST_PIXELS / (size.width * size.height))),
    });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    canvas.style.cssText = 'display: block; width: 100%; height: 100%';
    const drawing = page.render({ canvasContext: canvas.getContext('2d'), viewport });
    // It rejects when it is cancelled, and the last picture stays until a new one is whole.
    drawing.promise.then(
      () => frame.replaceChildren(canvas),
      () => {},
    );
    return () => drawing.cancel();
  }, [page, width, near, size.width, size.height]);

  const height = (width * size.height) / size.width;
  return (
    <div ref={holder} style={{ width, height, margin: `${GAP}px auto`, background: 'white' }} />
  );
}

export function PdfPages({ file, zoom, label, background, onPage, onError }) {
  const scroller = useRef(null);
  const [pages, setPages] = useState([]);
  const [room, setRoom] = useState(0);
  const opened = useEffectEvent(count => onPage({ page: 1, pages: count }));
  const failed = useEffectEvent(error =>
    onError(error.code === 'unreachable' ? error : { code: 'pdf_damaged' }),
  );

  useEffect(() => {
    // A screen that is covered has no width, and keeps the one it had.
    const observer = new ResizeObserver(([{ contentRect }]) =>
      setRoom(last => contentRect.width || last),
    );
    observer.observe(scroller.current);
    // Page Down and the arrows scroll only what has the focus.
    scroller.current.focus({ preventScroll: true });
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    let task;
    let current = true;
    async function open() {
      const { pdfjs, worker } = await prepareViewer();
      if (!current) return;
      // The worker takes the bytes away, and they are still needed for sharing.
      task = pdfjs.getDocument({
        data: file.bytes.slice(),
        worker,
        isEvalSupported: false,
        standardFontDataUrl: `${VENDOR}/fonts/`,
      });
      const pdf = await task.promise;
      const all = await Promise.all(
        Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)),
      );
      if (!current) return;
      setPages(all);
      opened(all.length);
    }
    open().catch(error => current && failed(error));
    return () => {
      current = false;
      task?.destroy();
      setPages([]);
    };
  }, [file]);

  // Zooming keeps in view what was at the top of the window, in its middle.
  const anchor = useRef({ across: 0.5, down: 0 });
  useLayoutEffect(() => {
    const view = scroller.current;
    const { across, down } = anchor.current;
    view.scrollTo(across * view.scrollWidth - view.clientWidth / 2, down * view.scrollHeight);
  }, [zoom]);

  function scrolled({ currentTarget: view }) {
    const { scrollTop, scrollHeight, clientHeight } = view;
    anchor.current = {
      across: (view.scrollLeft + view.clientWidth / 2) / view.scrollWidth,
      down: scrollTop / scrollHeight,
    };
    // The line that counts moves down the window as it scrolls, so the first and last pages get it too.
    const share = scrollTop / Math.max(1, scrollHeight - clientHeight);
    const line = view.getBoundingClientRect().top + share * clientHeight;
    const begun = [...view.children].filter(page => page.getBoundingClientRect().top <= line);
    onPage({ page: Math.max(1, begun.length), pages: pages.length });
  }

  const widthOf = page =>
    zoom * Math.min(room - 2 * GAP, WIDEST, page.getViewport({ scale: LARGEST_SCALE }).width);
  return (
    <div
      ref={scroller}
      role="document"
      aria-label={label}
      tabIndex={0}
      onScroll={scrolled}
      style={{
        flex: '1 1 0',
        overflow: 'auto',
        scrollbarGutter: 'stable',
        outlineOffset: -2,
        background,
      }}
    >
      {room > 0 &&
        pages.map(page => (
          <Page key={page.pageNumber} page={page} width={widthOf(page)} scroller={scroller} />
        ))}
    </div>
  );
}
