import { configDefaults, defineConfig } from 'vitest/config';
import { findPostgres } from './testing/throwaway-postgres';

// The commands' tests choose their own engines, so `npm test` runs them in one of its two passes.
const skipsCommands = process.env.TEST_ENGINE === 'embedded' && findPostgres();

export default defineConfig({
  test: {
    globalSetup: ['./testing/global-setup.ts', './testing/command-setup.ts'],
    exclude: [...configDefaults.exclude, ...(skipsCommands ? ['src/cli/**'] : [])],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    include: ['src/**/*.test.ts', '../contract/src/**/*.test.ts'],
  },
});
