import './strings';

export { AuthorityNotice } from './components/AuthorityNotice';
export { EventSheet } from './components/EventSheet';
export { Timeline } from './components/Timeline';
export { screens } from './routes';
export { useConsult } from './useConsult';
