export function splitIntoBatches<Item>(
  items: readonly Item[],
  batchSize: number,
): Item[][] {
  const batches: Item[][] = [];
  for (let start = 0; start < items.length; start += batchSize) {
    batches.push(items.slice(start, start + batchSize));
  }
  return batches;
}

/** Returns a stably sorted copy; `getKey` is called once per item. */
export function sortBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number | string,
  order: 'ascending' | 'descending' = 'ascending',
): Item[] {
  const direction = order === 'ascending' ? 1 : -1;
  return items
    .map(item => ({ item, key: getKey(item) }))
    .sort((first, second) => {
      if (first.key === second.key) {
        return 0;
      }
      return first.key > second.key ? direction : -direction;
    })
    .map(({ item }) => item);
}

export function toggleValue<Value>(
  values: readonly Value[],
  value: Value,
): Value[] {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}
