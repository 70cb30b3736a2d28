import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

export function* splitIntoBatches<Item>(items: Item[], batchSize: number): Generator<Item[]> {
  for (let index = 0; index < items.length; index += batchSize) {
    yield items.slice(index, index + batchSize);
  }
}

/** Like `forEach`, but lets the server answer other requests between batches of `items`. */
export async function forEachYielding<Item>(
  items: Item[],
  callback: (item: Item) => void,
): Promise<void> {
  for (const batch of splitIntoBatches(items, 1_000)) {
    batch.forEach(callback);
    await yieldToEventLoop();
  }
}
