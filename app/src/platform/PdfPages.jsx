import { useEffect, useMemo, useRef } from 'react';
import { Platform } from 'react-native';
import Pdf from 'react-native-pdf';
import { onDisk } from './handOver';

/** Phones have their viewer built in. */
export const prepareViewer = async () => {};

/** On Android any new prop reloads the file (PdfManager.java), so a pinch or a double tap zooms there. */
export const hasZoomButtons = Platform.OS !== 'android';

const FIT_WIDTH = 0;

/** Always a local file: the library's own downloads would carry no token, and trust any certificate. */
function sourceOf(file) {
  try {
    return { source: { uri: onDisk(file).uri } };
  } catch (failure) {
    return { failure };
  }
}

export function PdfPages({ file, zoom, label, background, onPage, onError }) {
  const { source, failure } = useMemo(() => sourceOf(file), [file]);
  // Android loads the file again after a turn of the screen, and goes back to the page it was on.
  const last = useRef({});
  function show(page, pages) {
    last.current = { source, page };
    onPage({ page, pages });
  }
  useEffect(() => {
    if (failure) onError(failure);
  }, [failure, onError]);
  if (failure) return null;
  return (
    <Pdf
      accessibilityLabel={label}
      source={source}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      scale={zoom}
      maxScale={5}
      onLoadComplete={pages => show(last.current.source === source ? last.current.page : 1, pages)}
      onPageChanged={show}
      onError={() => onError({ code: 'pdf_damaged' })}
      style={{ flex: 1, backgroundColor: background }}
    />
  );
}
