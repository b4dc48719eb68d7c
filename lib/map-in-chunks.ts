const CHUNK_SIZE = 25;

/** Like `items.map`, but yields to the event loop between chunks, so the UI stays responsive. */
export async function mapInChunks<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index += CHUNK_SIZE) {
    if (index > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    results.push(...items.slice(index, index + CHUNK_SIZE).map(mapItem));
  }
  return results;
}
