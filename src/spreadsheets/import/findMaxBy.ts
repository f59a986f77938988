/** Returns the first of `items` that has the highest score. */
export function findMaxBy<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
