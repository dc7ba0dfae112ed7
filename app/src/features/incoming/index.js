import { incomingReducer } from './inbox';
import './strings';

export { IncomingSheet } from './components/IncomingSheet';

export const screens = [];

export const reducers = { incoming: incomingReducer };
