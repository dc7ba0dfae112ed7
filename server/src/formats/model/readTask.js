import { readXml } from './readXml.js';

/** A worker's task: the parts of each XML. A part that is its whole file leaves its bytes behind. */
const readEach = files =>
  files.map(bytes =>
    readXml(bytes).map(part => (part.bytes === bytes ? { ...part, bytes: null } : part)),
  );

export default readEach;
