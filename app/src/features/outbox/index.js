import './strings';

export { ConnectionBanner } from './components/ConnectionBanner';
export { DocumentProblems } from './components/DocumentProblems';
export { NoDocument } from './components/NoDocument';
export { NotLoaded } from './components/NotLoaded';
export { StrandedWork } from './components/StrandedWork';
export { canRetry, isOver } from './describeOperation';
export { atPlace, describeRefusal } from './describeRefusal';
export { screens } from './routes';
export { useDiscard } from './useDiscard';
