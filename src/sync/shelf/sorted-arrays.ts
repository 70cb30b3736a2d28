export type Comparator<Item> = (left: Item, right: Item) => number;

/** Compares UTF-16 code units, which is many times faster than `Intl.Collator` on Hermes. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Returns the index of the first item for which `isBefore` is false, by binary search. */
export function findPartitionIndex<Item>(
  sortedItems: readonly Item[],
  isBefore: (item: Item) => boolean,
): number {
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(sortedItems[middle]!)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns a new sorted array. Costs one copy of `sortedItems`, and no full sort. */
export function insertSorted<Item>(
  sortedItems: readonly Item[],
  addedItems: readonly Item[],
  compare: Comparator<Item>,
): Item[] {
  const result: Item[] = [];
  let index = 0;
  for (const addedItem of [...addedItems].sort(compare)) {
    const endIndex = findPartitionIndex(sortedItems, (item) => compare(item, addedItem) < 0);
    for (; index < endIndex; index += 1) result.push(sortedItems[index]!);
    result.push(addedItem);
  }
  return result.concat(sortedItems.slice(index));
}
