import { imports } from './imports';
import './runImports';
import './strings';
import { trayReducer } from './tray';

export { FileDropZone } from './components/FileDropZone';
export { ImportSheet } from './components/ImportSheet';
export { SignalNotice } from './components/SignalNotice';
export { TrayReminder } from './components/TrayReminder';
export { WaitingFiles } from './components/WaitingFiles';
export { isFinished, selectHasImports, selectImports } from './imports';
export { screens } from './routes';
export { selectUnsavedCount } from './tray';
export { useCamera } from './useCamera';
export { usePickFile } from './usePickFile';
export { useSignal } from './useSignal';

export const reducers = { tray: trayReducer, imports: imports.reducer };
