import './strings';

export { CrashScreen } from './components/CrashScreen';
export { DeleteAccountRow } from './components/DeleteAccountRow';
export { DeletionForm } from './components/DeletionForm';
export { SignOutRow } from './components/SignOutRow';
export { keepSession } from './keepSession';
export { screens, signedOutScreens } from './routes';
export { refreshSession } from './session';
