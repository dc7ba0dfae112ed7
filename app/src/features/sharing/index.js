import './fetchAhead';

export { ShareSeveralSheet } from './components/ShareSeveralSheet';
export { usePdfActions } from './usePdfActions';
