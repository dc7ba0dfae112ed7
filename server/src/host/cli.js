import { parseArgs } from 'node:util';
import { readSettings } from '../base/settings.js';
import { backup, restore } from './commands/backup.js';
import { goLive } from './commands/goLive.js';
import { createFirstKey, replaceKey } from './commands/keys.js';
import { setPlan } from './commands/plan.js';
import { start } from './commands/start.js';
import { SetupError } from '../base/setupError.js';

const COMMANDS = {
  start: { run: start, flags: ['lan'], about: 'Serve the API and the panel (the default)' },
  backup: { run: backup, operands: ['file'], about: 'Save the database, even while it is in use' },
  restore: { run: restore, operands: ['file'], flags: ['replace'], about: 'Bring a backup back' },
  'go-live': { run: goLive, about: 'Carry a trial into production' },
  plan: { run: setPlan, operands: ['email', 'plan'], about: 'Give an account a plan' },
  'create-key': { run: createFirstKey, about: 'Write an encryption key, as PostgreSQL needs' },
  'replace-key': { run: replaceKey, about: 'Go on without a lost key, erasing the certificates' },
};

const synopsis = (name, { operands = [], flags = [] }) =>
  [name, ...operands.map(each => `<${each}>`), ...flags.map(flag => `[--${flag}]`)].join(' ');

const usage = () =>
  [
    'Usage: taxdocs [command]\n',
    ...Object.entries(COMMANDS).map(
      ([name, command]) => `  ${synopsis(name, command).padEnd(28)}${command.about}`,
    ),
    '\nSettings are environment variables: see docs/hosting.md.',
  ].join('\n');

/** Runs the command that `args` name. */
export async function runCommand(args, env) {
  const { values, positionals } = parseArgs({ args, strict: false });
  const [name = 'start', ...given] = positionals;
  if (values.help || values.h || name === 'help') return console.log(usage());
  if (!Object.hasOwn(COMMANDS, name)) {
    throw new SetupError(`There is no command "${name}".\n\n${usage()}`);
  }
  const { run, operands = [], flags = [] } = COMMANDS[name];
  const isKnown = ([flag, value]) => flags.includes(flag) && value === true;
  if (given.length !== operands.length || !Object.entries(values).every(isKnown)) {
    throw new SetupError(`Usage: taxdocs ${synopsis(name, COMMANDS[name])}`);
  }
  const settings = readSettings({ ...env, HOST: env.HOST || (values.lan && '0.0.0.0') });
  const named = Object.fromEntries(operands.map((operand, index) => [operand, given[index]]));
  return run(settings, { ...values, ...named });
}
