import './readingStrings';
import './strings';
import { trayReducer } from './tray';

export { FileDropZone } from './components/FileDropZone';
export { ImportSheet } from './components/ImportSheet';
export { SignalNotice } from './components/SignalNotice';
export { TrayReminder } from './components/TrayReminder';
export { importPicked, readCaptures } from './imports';
export { draftKeyText } from './keyDrafts';
export { screens } from './routes';
export { selectUnsavedEverywhere } from './tray';
export { useCamera } from './useCamera';
export { usePickFile } from './usePickFile';
export { useSignal } from './useSignal';

export const reducers = { tray: trayReducer };
