/**
 * Calls `work` for each of `items`, with up to `concurrency` calls in progress. After a failure it
 * starts no more calls, waits for the running ones, and then throws the first error.
 */
export async function forEachConcurrently<Item>(
  items: AsyncGenerator<Item>,
  concurrency: number,
  work: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  const consumeItems = async (): Promise<void> => {
    try {
      // Leaving the loop closes the generator for the other consumers too.
      for await (const item of items) await work(item);
    } catch (error) {
      errors.push(error);
    }
  };
  await Promise.all(Array.from({ length: concurrency }, consumeItems));
  if (errors.length > 0) throw errors[0];
}
