/** Immutable edits of items that are keyed by id. Untouched items keep their identity. */
export type ItemRecord<Item> = Readonly<Record<string, Item>>;

export function indexItems<Item extends { id: string }>(items: readonly Item[]): ItemRecord<Item> {
  return Object.fromEntries(items.map((item) => [item.id, item]));
}

export function insertItem<Item extends { id: string }>(
  items: ItemRecord<Item>,
  item: Item | undefined,
): ItemRecord<Item> {
  return item === undefined || item.id in items ? items : { ...items, [item.id]: item };
}

export function updateItem<Item>(
  items: ItemRecord<Item>,
  itemId: string,
  changes: Partial<NoInfer<Item>>,
): ItemRecord<Item> {
  const item = items[itemId];
  return item === undefined ? items : { ...items, [itemId]: { ...item, ...changes } };
}

export function removeItems<Item>(items: ItemRecord<Item>, itemIds: string[]): ItemRecord<Item> {
  const remainingItems = { ...items };
  itemIds.forEach((itemId) => delete remainingItems[itemId]);
  return remainingItems;
}
