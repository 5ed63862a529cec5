/** Returns the integers from `first` to `last`, both inclusive. */
export function buildRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Returns the item at `index` modulo the length of `items`. */
export function getCyclicItem<Item>(
  items: readonly Item[],
  index: number,
): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new RangeError(
      `no item at index ${index}; items.length is ${items.length}`,
    );
  }
  return item;
}
