/** Splits `items` into consecutive non-empty groups, preserving their order. */
export function splitIntoRuns<Item>(
  items: readonly Item[],
  canAppend: (run: readonly [Item, ...Item[]], item: Item) => boolean,
): [Item, ...Item[]][] {
  const runs: [Item, ...Item[]][] = [];
  for (const item of items) {
    const lastRun = runs.at(-1);
    if (lastRun && canAppend(lastRun, item)) lastRun.push(item);
    else runs.push([item]);
  }
  return runs;
}
