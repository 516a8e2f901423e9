import { rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { buildServer } from '../../scripts/build/server';

/** Tests that start the command run it bundled, as it is shipped. */
export default async function setUp(): Promise<() => void> {
  const directory = fileURLToPath(new URL(`../.cache/command-${process.pid}`, import.meta.url));
  await buildServer(directory);
  process.env.TEST_COMMAND = `${directory}/cli.js`;
  return () => rmSync(directory, { recursive: true });
}
