/** Repeatable choices, so that a sample is the same each time. */
export function createRandom(seed: number) {
  let state = seed;

  function between(min: number, max: number): number {
    state = (state * 48_271) % 2_147_483_647;
    return min + (state % (max - min + 1));
  }

  const oneOf = <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item;

  return { between, oneOf };
}

export type Random = ReturnType<typeof createRandom>;
