export type SeededRandom = {
  /** Both ends are inclusive. */
  getInteger(minimum: number, maximum: number): number;
  isBelow(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
};

// The constants of the Park–Miller generator.
const MULTIPLIER = 48_271;
const MODULUS = 2_147_483_647;

export function createSeededRandom(seed: number): SeededRandom {
  let state = seed;

  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  }

  return {
    getInteger,
    isBelow: probability => getFraction() < probability,
    pickItem: items => items[getInteger(0, items.length - 1)],
  };
}
