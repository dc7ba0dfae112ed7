import { existsSync } from 'node:fs';
import path from 'node:path';

/** The full path of a program on PATH or in `moreFolders`, or undefined. */
export const findProgram = (name, moreFolders = []) =>
  [...(process.env.PATH ?? '').split(path.delimiter), ...moreFolders]
    .map(folder => path.join(folder, name))
    .find(existsSync);
