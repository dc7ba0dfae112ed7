import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { store, sync } from './src/appStore';
import { startUpkeep } from './src/features/upkeep';
import { startCrashReports } from './src/platform/crashReports';
import { prepareOfflineStart } from './src/platform/offlineStart';

startCrashReports();
startUpkeep(store, sync);

registerRootComponent(App);
prepareOfflineStart();
