import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'shared',
          include: ['apps/shared/**/*.test.ts'],
          testTimeout: 30_000,
        },
      },
      'servers/api',
    ],
  },
});
