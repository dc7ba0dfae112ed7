// `npm start`: installs what is missing, builds the panel when it is stale, and runs the server.
import { ensureInstalled } from './install.js';
import { ensurePanel } from './panel.js';

ensureInstalled();
const [command = 'start'] = process.argv.slice(2).filter(arg => !arg.startsWith('-'));
if (command === 'start') ensurePanel();
await import('../server/bin/taxdocs.js');
