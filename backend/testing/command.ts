import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { LOCAL_ORGANIZER } from '../src/local/stand-in-identity';
import { freePort } from './free-port';
import { Person } from './person';
import { TestServer } from './test-server';

type Environment = Record<string, string>;

/** The real command in a process of its own. It sees only the settings that it is given. */
export class Command {
  readonly process: ChildProcess;
  /** The exit code, or null after a signal. */
  readonly exited: Promise<number | null>;
  output = '';

  constructor(args: string[], cwd: string, env: Environment) {
    this.process = spawn(process.execPath, [process.env.TEST_COMMAND ?? '', ...args], { cwd, env });
    this.exited = once(this.process, 'close').then(([code]) => code as number | null);
    for (const stream of [this.process.stdout, this.process.stderr])
      stream?.on('data', (text: Buffer) => (this.output += text.toString()));
  }

  running(): Promise<void> {
    return new Promise((resolve, reject) => {
      this.process.stdout?.on('data', () => this.output.includes('is running') && resolve());
      void this.exited.then(() => reject(new Error(`The server did not start: ${this.output}`)));
    });
  }

  stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    this.process.kill(signal);
    return this.exited;
  }
}

/** A server in another process, with the same ways to set the scene. Its clock is the real one. */
export type ServerProcess = Pick<
  TestServer,
  'url' | 'stranger' | 'organizer' | 'signIn' | 'createEvent' | 'attendee'
> & {
  command: Command;
};

export interface Workspace {
  directory: string;
  /** Runs a command to its end. */
  run(args: string[], env?: Environment): Promise<{ code: number | null; output: string }>;
  /** Starts `local` or `serve`. Given an earlier server, it takes that one's place, so its people carry on. */
  start(args: string[], options?: { env?: Environment; after?: ServerProcess }): Promise<ServerProcess>;
}

/** A working directory for the calling test file. It is removed afterwards, and every command started in it is ended. */
export function workspaceForFile(): Workspace {
  const directory = mkdtempSync(join(tmpdir(), 'event-companion-command-'));
  const commands: Command[] = [];
  afterAll(async () => {
    await Promise.all(commands.map((command) => command.stop('SIGKILL')));
    rmSync(directory, { recursive: true, force: true });
  });

  function launch(args: string[], env: Environment = {}): Command {
    const command = new Command(args, directory, env);
    commands.push(command);
    return command;
  }

  return {
    directory,
    async run(args, env) {
      const command = launch(args, env);
      return { code: await command.exited, output: command.output };
    },
    async start(args, { env, after } = {}) {
      const port = await freePort();
      const command = launch([...args, '--port', String(port)], env);
      await command.running();
      const url = `http://127.0.0.1:${port}`;
      if (after) return Object.assign(after, { url, command });
      const scene = new TestServer();
      rmSync(scene.mediaDir, { recursive: true });
      const server = Object.assign(scene, { url, command, stranger: new Person(scene) });
      if (args[0] === 'local') server.organizer = await server.signIn('Olivia Ortega', LOCAL_ORGANIZER);
      return server;
    },
  };
}

const inDays = (days: number): string => new Date(Date.now() + days * 86_400_000).toISOString();

/** Times for an event or session that is still to come by the real clock. */
export const TOMORROW = { startsAt: inDays(1), endsAt: inDays(1.1) };
