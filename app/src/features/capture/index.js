export { FileDropZone } from './components/FileDropZone';
export { ImportSheet } from './components/ImportSheet';
export { TrayReminder } from './components/TrayReminder';
export { WaitingFiles } from './components/WaitingFiles';
export { usePickFile } from './usePickFile';
