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

/** Returns a sorted array with `addedItems`. Costs one copy of `sortedItems`, and no full sort. */
export function insertSorted<Item>(
  sortedItems: readonly Item[],
  addedItems: readonly Item[],
  compare: Comparator<Item>,
): readonly Item[] {
  if (addedItems.length === 0) return sortedItems;
  if (sortedItems.length === 0) return [...addedItems].sort(compare);

  const result: Item[] = [];
  let index = 0;
  for (const addedItem of [...addedItems].sort(compare)) {
    const endIndex = findPartitionIndex(sortedItems, (item) => compare(item, addedItem) < 0);
    for (; index < endIndex; index += 1) result.push(sortedItems[index]!);
    result.push(addedItem);
  }
  return result.concat(sortedItems.slice(index));
}

/** Returns a sorted array without `removedItems`, each of which must be in `sortedItems`. */
export function removeSorted<Item>(
  sortedItems: readonly Item[],
  removedItems: readonly Item[],
  compare: Comparator<Item>,
): readonly Item[] {
  if (removedItems.length === 0) return sortedItems;

  const result: Item[] = [];
  let index = 0;
  for (const removedItem of [...removedItems].sort(compare)) {
    const endIndex = findPartitionIndex(sortedItems, (item) => compare(item, removedItem) < 0);
    for (; index < endIndex; index += 1) result.push(sortedItems[index]!);
    index += 1;
  }
  return result.concat(sortedItems.slice(index));
}
