import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createDeflateRaw } from 'node:zlib';
import { expect, it } from 'vitest';
import { MAX_DECOMPRESSED_BYTES } from '../../src/services/catalog-file/parse-xlsx';
import { readCatalog } from '../../src/services/catalog-file/read-catalog';
import { createXlsxFile } from '../support/workbook';

/** A zip entry whose header declares 0 bytes, and which decompresses to more than the limit. */
async function createOversizedArchive(): Promise<Buffer> {
  const chunk = Buffer.alloc(1024 * 1024, ' ');
  const chunks = Array.from({ length: MAX_DECOMPRESSED_BYTES / chunk.length + 1 }, () => chunk);
  const data = await buffer(Readable.from(chunks).pipe(createDeflateRaw({ level: 1 })));
  const name = Buffer.from('xl/workbook.xml');
  const header = Buffer.alloc(30);
  header.writeUInt32LE(0x04034b50, 0); // Local file header signature
  header.writeUInt16LE(8, 8); // Compression method: deflate
  header.writeUInt32LE(data.length, 18);
  header.writeUInt16LE(name.length, 26);
  return Buffer.concat([header, name, data]);
}

it('returns every row of a file that takes several messages, in order', async () => {
  const titles = Array.from({ length: 20_001 }, (_, index) => `Item ${index}`);

  const { rows } = await readCatalog(Buffer.from(['Title', ...titles].join('\n')));

  expect(rows.map((row) => row.title)).toEqual(titles);
});

it('refuses a workbook that decompresses beyond the limit', async () => {
  const file = await createOversizedArchive();

  await expect(readCatalog(file)).rejects.toMatchObject({ code: 'import_too_large' });
});

it(
  'refuses a small workbook whose far-apart cells exceed the heap limit',
  { timeout: 120_000 },
  async () => {
    const wideRow = [...new Array(16_000), 'Note'];
    const file = await createXlsxFile([['Title'], wideRow, ...new Array(20_000).fill(['Milk'])]);

    await expect(readCatalog(file)).rejects.toMatchObject({ code: 'import_too_large' });
  },
);
