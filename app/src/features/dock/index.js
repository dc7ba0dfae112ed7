import './strings';

export { ArrivalLine } from './components/ArrivalLine';
export { DockSections } from './components/DockSections';
export { MovedNotice } from './components/MovedNotice';
export { MoveNotice } from './components/MoveNotice';
export { readHeldContents } from './contents';
export { screens } from './routes';
