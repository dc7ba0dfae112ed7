import { useMemo } from 'react';
import Pdf from 'react-native-pdf';
import { onDisk } from './handOver';

/** Phones have their viewer built in. */
export const prepareViewer = async () => {};

const FIT_WIDTH = 0;

export function PdfPages({ file, zoom, label, background, onPage, onError }) {
  const source = useMemo(() => ({ uri: onDisk(file).uri }), [file]);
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
