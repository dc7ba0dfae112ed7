export { AuthorityNotice } from './components/AuthorityNotice';
export { EventSheet } from './components/EventSheet';
export { Timeline } from './components/Timeline';
export { useConsult } from './useConsult';
