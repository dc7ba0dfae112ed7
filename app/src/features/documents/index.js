import './strings';

export { screens } from './routes';
