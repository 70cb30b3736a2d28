// Entry point of the child process that `readCatalog` starts: a file on stdin, messages over IPC.
import { buffer } from 'node:stream/consumers';
import type { ProblemCode } from '@shelfround/domain';
import { ProblemError } from '../../problem-error';
import { splitIntoBatches } from '../batches';
import type { HeaderOptions } from './find-header';
import { parseCatalog } from './parse-catalog';
import type { Catalog } from './types';

export type ReaderMessage =
  | { type: 'part'; part: Partial<Catalog> }
  | { type: 'refusal'; code: ProblemCode; message: string };

// The parent deserializes each message in one event-loop turn, so messages stay small.
const ITEMS_PER_MESSAGE = 2_000;

function sendMessage(message: ReaderMessage): void {
  process.send?.(message);
}

try {
  const options = JSON.parse(process.argv[2] ?? '{}') as HeaderOptions;
  const catalog = await parseCatalog(await buffer(process.stdin), options);
  for (const [key, items] of Object.entries(catalog)) {
    for (const batch of splitIntoBatches(items, ITEMS_PER_MESSAGE)) {
      sendMessage({ type: 'part', part: { [key]: batch } });
    }
  }
} catch (error) {
  if (!(error instanceof ProblemError)) throw error;
  sendMessage({ type: 'refusal', code: error.code, message: error.message });
}
