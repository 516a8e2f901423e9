import { spawnSync } from 'node:child_process';
import { findPostgres } from '../backend/testing/throwaway-postgres';
import { findChromium } from '../e2e/support/chromium';

interface Suite {
  name: string;
  commands: string[];
  env?: Record<string, string>;
  /** Why it cannot run here, and how to mend that. */
  missing?: string;
}

const suites: Suite[] = [
  {
    name: 'Server on the embedded database',
    // These choose their own engines or do not depend on one, so they run in one pass only.
    commands: [
      findPostgres() ? 'npm test -w backend -- --exclude "src/cli/**" --exclude "src/tests/**"' : 'npm test -w backend',
    ],
    env: { TEST_ENGINE: 'embedded' },
  },
  {
    name: 'Server on PostgreSQL, with the race tests',
    commands: ['npm test -w backend'],
    env: { TEST_ENGINE: 'postgres' },
    missing: findPostgres()
      ? undefined
      : 'PostgreSQL is not installed (apt-get install postgresql, or brew install postgresql).',
  },
  { name: 'App under the iOS and Android presets', commands: ['npm test -w frontend'] },
  {
    name: 'Browser',
    commands: ['npm run build', 'npm test -w e2e'],
    missing: findChromium() ? undefined : 'Chromium was not found (apt-get install chromium, or set CHROMIUM_PATH).',
  },
];

function run({ name, commands, env, missing }: Suite): 'passed' | 'failed' | 'skipped' {
  if (missing) return process.env.CI === 'true' ? 'failed' : 'skipped';
  console.log(`\n── ${name}`);
  const succeeds = (command: string): boolean =>
    spawnSync(command, { shell: true, stdio: 'inherit', env: { ...process.env, ...env } }).status === 0;
  return commands.every(succeeds) ? 'passed' : 'failed';
}

const results = suites.map((suite) => ({ ...suite, outcome: run(suite) }));
console.log();
for (const { name, outcome, missing } of results) console.log(`${name}: ${outcome}. ${missing ?? ''}`);
process.exitCode = results.some(({ outcome }) => outcome === 'failed') ? 1 : 0;
