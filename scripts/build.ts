import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { buildServer } from './build/server';
import { sourceFiles } from './build/source-files';
import { buildWeb } from './build/web';

const SHARED_INPUTS = ['package-lock.json', ...sourceFiles('contract/src'), ...sourceFiles('scripts/build')];

/** Builds unless the output is there and its inputs are unchanged. */
async function buildIfStale(name: string, output: string, inputs: string[], build: () => Promise<void>): Promise<void> {
  const hash = createHash('sha256');
  for (const file of [...SHARED_INPUTS, ...inputs]) hash.update(file).update(readFileSync(file));
  const [stampFile, stamp] = [`.cache/${name}.stamp`, hash.digest('hex')];
  if (existsSync(output) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;
  console.log(`Building the ${name}…`);
  await build();
  mkdirSync('.cache', { recursive: true });
  writeFileSync(stampFile, stamp);
}

await buildIfStale('server', 'backend/dist/cli.js', sourceFiles('backend/src'), buildServer);
await buildIfStale('web app', 'frontend/dist/service-worker.js', sourceFiles('frontend'), buildWeb);
