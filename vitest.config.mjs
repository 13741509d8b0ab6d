import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const DATABASE_TIMEOUT_MS = 120_000;
/** A worker runs up to two API processes, and PostgreSQL allows 100 connections by default. */
const MAX_WORKER_COUNT = 3;

/** The `source` condition resolves `@plotside/core` to its TypeScript source. */
function defineTestProject(name, include, options = {}) {
  return {
    ssr: { resolve: { conditions: ['source', 'node'] } },
    test: { name, include: [include], testTimeout: 30_000, ...options },
  };
}

const databaseOptions = {
  globalSetup: ['dev/tests/support/check-database.ts'],
  testTimeout: DATABASE_TIMEOUT_MS,
  hookTimeout: DATABASE_TIMEOUT_MS,
};

export default defineConfig({
  test: {
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    projects: [
      defineTestProject('core', 'plotside-core/src/**/*.test.ts'),
      defineTestProject('api', 'plotside-api/src/**/*.test.ts', databaseOptions),
      defineTestProject('integration', 'dev/tests/integration/**/*.test.ts', databaseOptions),
      defineTestProject('simulation', 'dev/tests/simulation/**/*.test.ts', databaseOptions),
      defineTestProject('corpus', 'dev/tests/corpus/**/*.test.ts', databaseOptions),
    ],
  },
});
