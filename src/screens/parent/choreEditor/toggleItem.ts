/** Removes `item` if present, and otherwise appends it. */
export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((existingItem) => existingItem !== item) : [...items, item];
}
