#!/usr/bin/env node
import { InvalidArgumentError, Option, program } from 'commander';
import { StartError } from '../core/start-error';
import type { LocalOptions } from './local';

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
  .addOption(new Option('--memory', 'keep nothing after stopping').conflicts(['dataDir', 'databaseUrl']))
  .option('--database-url <url>', 'use PostgreSQL; media stay in the data directory')
  .option('--lan', 'let phones on this network reach it')
  .action(async (options: LocalOptions) => (await import('./local')).runLocal(options));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
}
