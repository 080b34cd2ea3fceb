import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

// Logic tests end in .test.ts and run here; component tests end in .test.tsx and run in Jest.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    include: ['{apps,packages}/*/src/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
