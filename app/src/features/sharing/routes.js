import { ExportScreen } from './screens/ExportScreen';
import { PdfViewerScreen } from './screens/PdfViewerScreen';

export const screens = [
  { name: 'PdfViewer', component: PdfViewerScreen, path: 'document/:accessKey/pdf' },
  { name: 'Export', component: ExportScreen, path: 'export', withoutCompany: true },
];
