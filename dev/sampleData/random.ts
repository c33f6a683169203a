const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export interface RandomGenerator {
  /** Returns a number in [0, 1). */
  getRandom: () => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

/** A Lehmer generator, so that one seed always gives the same sequence. */
export function createRandomGenerator(seed: number): RandomGenerator {
  let state = (seed % (MODULUS - 1)) + 1;

  function getRandom(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(getRandom() * items.length)] as Item;
  }

  return { getRandom, pickItem };
}
