import { ensurePanel } from './panel.js';

ensurePanel();
