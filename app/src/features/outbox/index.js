import './strings';

export { ConnectionBanner } from './components/ConnectionBanner';
export { screens } from './routes';
