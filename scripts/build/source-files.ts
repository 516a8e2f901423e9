import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const NOT_SOURCE = /^(\..*|node_modules|dist|tests|vendor|android|ios|expo-env\.d\.ts)$/;

export function sourceFiles(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => !NOT_SOURCE.test(entry.name))
    .flatMap((entry) => (entry.isDirectory() ? sourceFiles(join(directory, entry.name)) : join(directory, entry.name)))
    .sort();
}
