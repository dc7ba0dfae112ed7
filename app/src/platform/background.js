import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { reportCrash } from './crashReports';

const TASK = 'send-outbox';
/** The least that Android allows. Both systems treat it as a wish. */
const MINUTES = 15;

/**
 * Has the system run `work` now and then, when there is a network. Call it as the bundle loads:
 * the system may start the app for this alone, and then nothing is mounted.
 */
export function runInBackground(work) {
  defineTask(TASK, async () => {
    try {
      await work();
      return BackgroundTaskResult.Success;
    } catch (error) {
      reportCrash(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK, { minimumInterval: MINUTES }).catch(reportCrash);
}
