import { fileURLToPath } from 'node:url';
import { defaultExclude, defineConfig } from 'vitest/config';

// `.test.ts` runs here, on Node. `.test.tsx` runs under Jest's phone presets.
export default defineConfig({
  resolve: {
    alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) },
  },
  test: {
    include: ['{core,backend,mobile,scripts}/**/*.test.ts'],
    exclude: [
      ...defaultExclude,
      // These are about PostgreSQL itself, and run in the pass that has one.
      ...(process.env.TEST_DATABASE_URL ? [] : ['**/*.postgres.test.ts']),
    ],
    // Each test file would otherwise load the hundreds of files of each of these.
    deps: {
      optimizer: { ssr: { enabled: true, include: ['date-fns', 'kysely'] } },
    },
    expect: { poll: { timeout: 60_000 } },
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
