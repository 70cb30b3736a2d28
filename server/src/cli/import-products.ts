import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { assertFileSize } from '../services/catalog-file/read-catalog';
import { importReferenceProducts } from '../services/reference-products/import-reference-products';
import { runCommand } from './run-command';

await runCommand(async (db) => {
  const [fileArgument, ...extraArguments] = process.argv.slice(2);
  if (!fileArgument || extraArguments.length > 0) {
    throw new Error('Usage: npm run import-products -- <file.xlsx|file.csv>');
  }
  // npm runs scripts in the package's directory, and passes the caller's as INIT_CWD.
  const filePath = resolve(process.env.INIT_CWD ?? '.', fileArgument);
  assertFileSize((await stat(filePath)).size);

  const { importedCount, rowErrors, rowWarnings } = await importReferenceProducts(
    db,
    await readFile(filePath),
  );
  return [
    ...rowWarnings.map(
      ({ rowNumber, code, value }) => `Row ${rowNumber} changed, ${code}: ${value}`,
    ),
    ...rowErrors.map(({ rowNumber, code, value }) => `Row ${rowNumber} skipped, ${code}: ${value}`),
    `Products imported: ${importedCount}. Rows skipped: ${rowErrors.length}.`,
  ].join('\n');
});
