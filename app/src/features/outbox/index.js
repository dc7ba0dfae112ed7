import './strings';

export { ConnectionBanner } from './components/ConnectionBanner';
export { DocumentProblems } from './components/DocumentProblems';
export { NotLoaded } from './components/NotLoaded';
export { StrandedWork } from './components/StrandedWork';
export { canRetry, isOver } from './describeOperation';
export { screens } from './routes';
export { useDiscard } from './useDiscard';
