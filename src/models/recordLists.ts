export function findById<Item extends { id: string }>(
  items: readonly Item[],
  id: string | null,
): Item | undefined {
  return items.find((item) => item.id === id);
}

export function removeById<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
): Item[] {
  return items.filter((item) => item.id !== id);
}

/** Replaces the item that has the id of `nextItem`, or appends `nextItem`. */
export function upsertById<Item extends { id: string }>(
  items: readonly Item[],
  nextItem: Item,
): Item[] {
  return findById(items, nextItem.id)
    ? items.map((item) => (item.id === nextItem.id ? nextItem : item))
    : [...items, nextItem];
}
