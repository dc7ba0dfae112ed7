import { findProgram } from '../scripts/programs.js';

/** `test`, or a skip that says why, where a system program is absent. CI must have them all. */
export const testWithProgram = program =>
  findProgram(program) || process.env.CI === 'true'
    ? test
    : title => test.skip(`${title} (skipped: install ${program})`, () => {});
