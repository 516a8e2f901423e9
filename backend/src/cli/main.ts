#!/usr/bin/env node
import { type Command, InvalidArgumentError, Option, program } from 'commander';
import { StartError } from '../core/start-error';
import type { LocalOptions } from './local';
import type { Storage } from './storage';

function port(text: string): number {
  if (/^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= 65_535) return Number(text);
  throw new InvalidArgumentError('Use a number from 1 to 65535.');
}

program.name('event-companion').description("The event app of a professional association's chapter.");

program
  .command('local')
  .description('run on this machine with the stand-in sign-in, to try the app or develop it')
  .option('--port <number>', 'the port to listen on', port, 4000)
  .option('--data-dir <directory>', 'where the database and media are kept (default: data/local)')
  .addOption(
    new Option('--sample', 'open a made-up congress that is on now, and keep nothing after stopping')
      .implies({ memory: true })
      .conflicts(['dataDir', 'databaseUrl']),
  )
  .addOption(new Option('--memory', 'keep nothing after stopping').conflicts(['dataDir', 'databaseUrl']))
  .option('--database-url <url>', 'use PostgreSQL; media stay in the data directory')
  .option('--lan', 'let phones on this network reach it')
  .action(async (options: LocalOptions) => (await import('./local')).runLocal(options));

program
  .command('serve')
  .description('run for a real chapter, with Google sign-in; settings come from the environment or .env')
  .option('--port <number>', 'the port to listen on (default: PORT, or 4000)', port)
  .option('--data-dir <directory>', 'where the database and media are kept (default: DATA_DIR, or data/live)')
  .action(async (flags: { port?: number; dataDir?: string }) => (await import('./serve')).runServe(flags));

function storageCommand(name: string, description: string): Command {
  return program
    .command(`${name} <file>`)
    .description(description)
    .option('--data-dir <directory>', 'the data directory, in place of the settings of `serve`')
    .option('--database-url <url>', 'the PostgreSQL database');
}

async function storageOf(flags: Partial<Storage>): Promise<Storage> {
  return (await import('./storage')).storageFrom(flags, (await import('./settings')).environment());
}

storageCommand('backup', 'write the database, media and signing key to one file').action(
  async (file: string, flags: Partial<Storage>) =>
    console.log(await (await import('./backup')).backUp(file, await storageOf(flags))),
);

storageCommand('restore', 'put a backup in place, on either kind of database')
  .option('--overwrite', 'replace the data that is already there')
  .action(async (file: string, flags: Partial<Storage> & { overwrite?: boolean }) =>
    console.log(await (await import('./backup')).restore(file, await storageOf(flags), flags.overwrite)),
  );

try {
  await program.parseAsync();
} catch (error) {
  // A system error, such as a full disk or a directory that may not be written, names its cause and path.
  const speaksForItself = error instanceof StartError || (error instanceof Error && 'syscall' in error);
  console.error(speaksForItself ? error.message : error);
  process.exit(1);
}
