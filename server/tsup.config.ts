import { defineConfig } from 'tsup';

export default defineConfig({
  entry: ['src/main.ts'],
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  clean: true,
  // The domain package exports TypeScript source, which Node cannot load.
  noExternal: ['@shelfround/domain'],
});
