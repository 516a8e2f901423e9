import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: ['./testing/global-setup.ts', './testing/command-setup.ts'],
    // Vitest would leave one of two cores idle.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 120_000,
    include: ['src/**/*.test.ts', '../contract/src/**/*.test.ts'],
  },
});
