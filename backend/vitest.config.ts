import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** These mock modules or the clock, so each needs a process of its own. */
const ISOLATED = ['src/cli/**/*.test.ts', 'src/core/tests/limits.test.ts'];
const common = {
  testTimeout: 60_000,
  hookTimeout: 120_000,
  // Vitest would leave one of two cores idle.
  maxWorkers: Math.min(4, availableParallelism()),
};

export default defineConfig({
  test: {
    globalSetup: ['./testing/global-setup.ts', './testing/command-setup.ts'],
    projects: [
      { test: { ...common, name: 'isolated', include: ISOLATED } },
      {
        // Each file has its own server and database. Loading the code anew for each would take a third of the time.
        test: {
          ...common,
          name: 'shared',
          include: ['src/**/*.test.ts', '../contract/src/**/*.test.ts', ...ISOLATED.map((files) => `!${files}`)],
          isolate: false,
          restoreMocks: true,
        },
      },
    ],
  },
});
