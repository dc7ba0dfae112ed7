import { useEffect, useMemo } from 'react';
import Pdf from 'react-native-pdf';
import { onDisk } from './handOver';

/** Phones have their viewer built in. */
export const prepareViewer = async () => {};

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
      onLoadComplete={pages => onPage({ page: 1, pages })}
      onPageChanged={(page, pages) => onPage({ page, pages })}
      onError={() => onError({ code: 'pdf_damaged' })}
      style={{ flex: 1, backgroundColor: background }}
    />
  );
}
