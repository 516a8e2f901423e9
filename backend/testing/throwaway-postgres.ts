import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { freePort } from './free-port';

const DEBIAN_ROOT = '/usr/lib/postgresql';

/** The folder with PostgreSQL's server programs, if they are installed. */
export function findPostgres(): string | undefined {
  const debian = existsSync(DEBIAN_ROOT)
    ? readdirSync(DEBIAN_ROOT).map((version) => join(DEBIAN_ROOT, version, 'bin'))
    : [];
  const folders = [...debian.reverse(), ...(process.env.PATH ?? '').split(delimiter)];
  return folders.find((folder) => ['initdb', 'pg_ctl'].every((program) => existsSync(join(folder, program))));
}

export interface ThrowawayPostgres {
  /** The address of its `postgres` database. */
  url: string;
  stop(): void;
  start(): void;
  remove(): void;
}

/** PostgreSQL refuses to run as root. */
function unprivileged(): { uid: number; gid: number } | undefined {
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
}

/** Starts a new cluster on a free loopback port. `settings` are `name=value` pairs for the server. */
export async function startPostgres(settings: string[] = []): Promise<ThrowawayPostgres> {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed.');
  const directory = mkdtempSync(join(tmpdir(), 'event-companion-pg-'));
  const account = unprivileged();
  if (account) chownSync(directory, account.uid, account.gid);
  const run = (program: string, ...args: string[]): void => {
    execFileSync(join(programs, program), ['-D', join(directory, 'data'), ...args], {
      ...account,
      cwd: directory,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  };

  const port = await freePort();
  const options = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    `unix_socket_directories=${directory}`,
    'max_connections=300',
    ...settings,
  ];
  const start = (): void =>
    run('pg_ctl', '-w', '-l', join(directory, 'log'), '-o', options.map((option) => `-c ${option}`).join(' '), 'start');
  const stop = (): void => run('pg_ctl', '-w', '-m', 'fast', 'stop');
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove() {
      if (existsSync(join(directory, 'data/postmaster.pid'))) stop();
      rmSync(directory, { recursive: true, force: true });
    },
  };
}
