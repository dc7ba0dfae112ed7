#!/usr/bin/env node
import { Refusal } from '#core';
import { runCommand } from '../src/host/cli.js';
import { SetupError } from '../src/base/setupError.js';

// The database, its backups and the keys are for this user alone.
process.umask(0o077);

try {
  await runCommand(process.argv.slice(2), process.env);
} catch (error) {
  // A failed system call, such as a folder that cannot be written, explains itself.
  const isExpected = error instanceof SetupError || error instanceof Refusal || error.syscall;
  console.error(isExpected ? error.message : error);
  process.exit(1);
}
