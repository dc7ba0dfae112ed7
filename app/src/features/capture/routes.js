import { BatchScanScreen } from './screens/BatchScanScreen';
import { FileImportScreen } from './screens/FileImportScreen';
import { ManualKeyScreen } from './screens/ManualKeyScreen';
import { ScannerScreen } from './screens/ScannerScreen';

export const screens = [
  { name: 'Scanner', component: ScannerScreen, path: 'scan' },
  { name: 'BatchScan', component: BatchScanScreen, path: 'batch' },
  { name: 'ManualKey', component: ManualKeyScreen, path: 'key' },
  { name: 'FileImport', component: FileImportScreen, path: 'import' },
];
