import { defineConfig } from 'tsup';

export default defineConfig({
  entry: { main: 'src/main.ts', 'reader-process': 'src/services/catalog-file/reader-process.ts' },
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  clean: true,
  // The domain package exports TypeScript source, which Node cannot load.
  noExternal: ['@shelfround/domain'],
});
