import { imports } from './imports';
import './runImports';
import { trayReducer } from './tray';

export const captureReducers = { tray: trayReducer, imports: imports.reducer };
