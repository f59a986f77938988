/** Lets the JavaScript thread draw and handle touches before a long task goes on. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_chunk, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
