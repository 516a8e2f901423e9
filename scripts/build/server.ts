import { readFileSync, rmSync } from 'node:fs';
import { build } from 'esbuild';

/** Bundles our own code, the contract included. The libraries stay packages, which the root `package.json` lists. */
export async function buildServer(): Promise<void> {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as { dependencies: Record<string, string> };
  rmSync('backend/dist', { recursive: true, force: true });
  await build({
    entryPoints: { cli: 'backend/src/cli/main.ts' },
    outdir: 'backend/dist',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
  });
}
