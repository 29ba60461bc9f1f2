/**
 * Works through items, `atOnce` at a time. After a failure it starts no more, and rejects only when
 * those under way have ended, so that nothing is written after the caller has cleaned up.
 */
export async function severalAtOnce<Item>(
  items: Iterable<Item> | AsyncIterable<Item>,
  atOnce: number,
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  // The lanes share one generator, which a lane that fails closes for all.
  const remaining = (async function* () {
    yield* items;
  })();
  const lane = async () => {
    for await (const item of remaining) await work(item);
  };
  const lanes = Array.from({ length: atOnce }, lane);
  await Promise.allSettled(lanes);
  await Promise.all(lanes);
}
