import { fork } from 'node:child_process';
import { once } from 'node:events';
import { LIMITS } from '@shelfround/domain';
import { ProblemError } from '../../problem-error';
import type { HeaderOptions } from './find-header';
import type { ReaderMessage } from './reader-process';
import type { Catalog } from './types';

// Resolves to the TypeScript source under tsx, and to its own entry of the bundle in dist/.
const READER_MODULE = new URL('./reader-process', import.meta.url);
const READER_HEAP_MEGABYTES = 512;
const READER_TIMEOUT_MS = 120_000;

export function assertFileSize(byteCount: number): void {
  if (byteCount > LIMITS.importBytes) {
    throw new ProblemError(
      'import_too_large',
      `The file is larger than ${LIMITS.importBytes} bytes. Split it into several files.`,
    );
  }
}

/**
 * Runs `parseCatalog` in a child process with a heap limit and a timeout, so that no file can
 * block the server's event loop or exhaust its memory. Throws `ProblemError` for a refusal.
 */
export async function readCatalog(file: Buffer, options: HeaderOptions = {}): Promise<Catalog> {
  const reader = fork(READER_MODULE, [JSON.stringify(options)], {
    execArgv: [...process.execArgv, `--max-old-space-size=${READER_HEAP_MEGABYTES}`],
    stdio: ['pipe', 'ignore', 'pipe', 'ipc'],
    timeout: READER_TIMEOUT_MS,
  });
  const parts: Partial<Catalog>[] = [];
  let refusal: ProblemError | undefined;
  reader.on('message', (message: ReaderMessage) => {
    if (message.type === 'part') parts.push(message.part);
    else refusal = new ProblemError(message.code, message.message);
  });
  let errorOutput = '';
  reader.stderr?.on('data', (chunk: Buffer) => (errorOutput += chunk.toString()));
  // A write fails only when the reader has died, which its exit status reports below.
  reader.stdin?.on('error', () => reader.kill()).end(file);

  const [exitCode, signal] = await once(reader, 'close');
  if (refusal) throw refusal;
  if (signal) {
    throw new ProblemError(
      'import_too_large',
      `Reading the file needs more than ${READER_HEAP_MEGABYTES} MB or ${READER_TIMEOUT_MS} ms.`,
    );
  }
  if (exitCode !== 0)
    throw new Error(`The catalog reader exited with code ${exitCode}: ${errorOutput}`);
  return {
    rows: parts.flatMap((part) => part.rows ?? []),
    rowErrors: parts.flatMap((part) => part.rowErrors ?? []),
    rowWarnings: parts.flatMap((part) => part.rowWarnings ?? []),
    ignoredColumnNames: parts.flatMap((part) => part.ignoredColumnNames ?? []),
  };
}
