import { openPfx } from './pfx.js';

export default ({ bytes, password }) => openPfx(bytes, password);
