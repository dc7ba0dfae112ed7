import './strings';
import './fetchAhead';

export { ShareSeveralSheet } from './components/ShareSeveralSheet';
export { screens } from './routes';
export { usePdfActions } from './usePdfActions';
