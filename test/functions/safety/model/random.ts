import { hash } from 'node:crypto';

/** Creates a deterministic random source: SHA-256 of `seed` and a counter. */
export function createRandom(seed: number) {
  let counter = 0;
  const createHex = () => hash('sha256', `${seed}/${counter++}`);
  const createFraction = () => Number.parseInt(createHex().slice(0, 8), 16) / 2 ** 32;
  /** Both bounds are inclusive. */
  const pickInteger = (min: number, max: number) => min + Math.floor(createFraction() * (max - min + 1));

  function pickItem<const Item>(items: readonly [Item, ...Item[]]): Item;
  function pickItem<Item>(items: readonly Item[]): Item | undefined;
  function pickItem<Item>(items: readonly Item[]) {
    return items[pickInteger(0, items.length - 1)];
  }

  return {
    createHex,
    pickInteger,
    pickItem,
    pickBoolean: (probability = 0.5) => createFraction() < probability,
  };
}

export type Random = ReturnType<typeof createRandom>;
