import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import readExcelFile from 'read-excel-file/node';
import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  createWorkbookStream,
  type Column,
  type Sheet,
  type SheetRow,
  type WorkbookOptions,
} from '../../src/services/spreadsheet/write-workbook';
import { getSheetValues, loadWorkbook } from '../support/workbook';

function createStream(
  type: Column['type'],
  rowBatches: Sheet['rowBatches'],
  options: Partial<WorkbookOptions> = {},
) {
  const columns = [{ header: 'Value', width: 20, type }];
  return createWorkbookStream([{ name: 'Data', columns, rowBatches }], {
    language: 'en',
    ...options,
  });
}

async function writeSheet(type: Column['type'], rows: SheetRow[]) {
  const workbook = await loadWorkbook(await buffer(createStream(type, [rows])));
  return workbook.worksheets[0];
}

function createEndlessSource() {
  const source = { rowCount: 0, isClosed: false, batches: generateBatches() };
  function* generateBatches() {
    try {
      for (;;) {
        source.rowCount += 1;
        yield [[randomUUID()]];
      }
    } finally {
      source.isClosed = true;
    }
  }
  return source;
}

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('cells', () => {
  it.each(['0042', '=1+1', '<b>Tom & "Jerry"</b>', 'Code _x0041_'])(
    'keeps %s as text',
    async (text) => {
      const [sheet] = await readExcelFile(await buffer(createStream('text', [[[text]]])));

      expect(sheet.data).toEqual([['Value'], [text]]);
    },
  );

  it.each(['Europe/Helsinki', 'America/Los_Angeles'])(
    'writes the same date cell on a server in %s',
    async (timezone) => {
      vi.stubEnv('TZ', timezone);

      const cell = (await writeSheet('date', [['2027-03-15']])).getCell('A2');

      expect(cell).toMatchObject({ value: new Date('2027-03-15T00:00:00Z'), numFmt: 'yyyy-mm-dd' });
    },
  );
});

describe('layout', () => {
  it('freezes the header row', async () => {
    expect((await writeSheet('number', [[1]])).views).toMatchObject([
      { state: 'frozen', ySplit: 1 },
    ]);
  });

  it('puts a filter over all rows', async () => {
    expect((await writeSheet('number', [[1], [2]])).autoFilter).toBe('A1:A3');
  });

  it('continues on another sheet when one is full', async () => {
    const stream = createStream('number', [[[1], [2], [3]]], { maxRowsPerSheet: 2 });

    const { worksheets } = await loadWorkbook(await buffer(stream));

    expect(worksheets.map((sheet) => [sheet.name, getSheetValues(sheet).flat()])).toEqual([
      ['Data', ['Value', 1, 2]],
      ['Data 2', ['Value', 3]],
    ]);
  });
});

describe('streaming', () => {
  it('holds rows back from a consumer that does not read, and then fails', async () => {
    const source = createEndlessSource();

    const [error] = await once(
      createStream('text', source.batches, { stallTimeoutMs: 50 }),
      'error',
    );

    expect(error.message).toContain('not read for 50 ms');
    expect(source.rowCount).toBeLessThan(100_000);
  });

  it('closes the row source when the consumer disconnects', async () => {
    const source = createEndlessSource();
    const stream = createStream('text', source.batches);
    await once(stream, 'data');

    stream.destroy();

    await expect.poll(() => source.isClosed).toBe(true);
  });

  it('fails the stream, instead of ending it, when the row source fails', async () => {
    function* generateBatches() {
      yield [['Milk']];
      throw new Error('Connection lost');
    }

    await expect(buffer(createStream('text', generateBatches()))).rejects.toThrow(
      'Connection lost',
    );
  });
});
