export { FileDropZone } from './components/FileDropZone';
export { ImportSheet } from './components/ImportSheet';
export { TrayReminder } from './components/TrayReminder';
export { WaitingFiles } from './components/WaitingFiles';
export { selectHasImports } from './imports';
export { usePickFile } from './usePickFile';
