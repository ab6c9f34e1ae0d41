import { defineConfig } from 'vitest/config';

// Too slow for `npm test`: these generate native projects and install packages.
export default defineConfig({
  test: {
    include: ['scripts/release/*.check.ts'],
    fileParallelism: false,
    testTimeout: 300_000,
    hookTimeout: 1_500_000,
  },
});
