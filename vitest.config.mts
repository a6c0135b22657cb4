import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{src,dev,scripts,functions/src,tests/unit}/**/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'backend',
          include: ['tests/backend/**/*.test.ts'],
          globalSetup: 'tests/backend/globalSetup.ts',
          fileParallelism: false,
        },
      },
      {
        extends: true,
        test: { name: 'interop', include: ['tests/interop/**/*.test.ts'], fileParallelism: false },
      },
      { extends: true, test: { name: 'release', include: ['tests/release/**/*.test.ts'] } },
    ],
  },
});
