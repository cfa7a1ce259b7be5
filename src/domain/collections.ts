/** Groups `items` by key, keeping their order within each group. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group === undefined) {
      groups.set(key, [item]);
    } else {
      group.push(item);
    }
  }
  return groups;
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the first item with the lowest value, or null if `items` is empty. */
export function findMinimumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item | null {
  return items.reduce<Item | null>(
    (minimum, item) => (minimum === null || getValue(item) < getValue(minimum) ? item : minimum),
    null,
  );
}

/** Returns `items` itself if no item matches, so that memoized results stay valid. */
export function removeWhere<Item>(items: Item[], isRemoved: (item: Item) => boolean): Item[] {
  const remainingItems = items.filter((item) => !isRemoved(item));
  return remainingItems.length === items.length ? items : remainingItems;
}
