import './strings';
import './fetchAhead';

export { DocumentLinks } from './components/DocumentLinks';
export { ExportListSheet } from './components/ExportSheet';
export { PdfNotice } from './components/PdfNotice';
export { ReadyFile } from './components/ReadyFile';
export { ShareSeveralSheet } from './components/ShareSeveralSheet';
export { usePdfActions } from './hooks/usePdfActions';
export { screens } from './routes';
