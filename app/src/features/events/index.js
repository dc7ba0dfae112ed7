import './strings';
import { eventDraftReducer } from './draft';

export { AuthorityNotice } from './components/AuthorityNotice';
export { EventSheet } from './components/EventSheet';
export { FeedNotice, feedShortfall, feedTrouble, LastFeedRead } from './components/FeedNotice';
export { Timeline } from './components/Timeline';
export { screens } from './routes';
export { useConsult } from './useConsult';

export const reducers = { eventDraft: eventDraftReducer };
