import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { startCrashReports } from './src/platform/crashReports';

startCrashReports();
registerRootComponent(App);
