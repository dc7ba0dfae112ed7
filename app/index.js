import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { startCrashReports } from './src/platform/crashReports';
import { prepareOfflineStart } from './src/platform/offlineStart';

startCrashReports();

registerRootComponent(App);
prepareOfflineStart();
