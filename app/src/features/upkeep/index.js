import { runInBackground } from '../../platform/background';
import { reportCrash } from '../../platform/crashReports';
import { keepOutOfBackups } from '../../platform/leftovers';
import './eraseAtSignOut';
import { sendUnattended } from './sendUnattended';

/** What the device needs whether or not a screen is ever shown. */
export function startUpkeep(store, sync) {
  runInBackground(() => sendUnattended(store, sync));
  keepOutOfBackups().catch(reportCrash);
}
