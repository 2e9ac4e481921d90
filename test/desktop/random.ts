import { randomInt } from 'node:crypto';

/** Returns a number in [0, 1), like `Math.random`. */
export type Random = () => number;

const UINT32_RANGE = 2 ** 32;

export function getSecureRandom(): number {
  return randomInt(UINT32_RANGE) / UINT32_RANGE;
}

/** A counter passed through MurmurHash3's finalizer, so adjacent seeds are uncorrelated. */
export function createSeededRandom(seed: number): Random {
  let counter = seed >>> 0;
  return () => {
    counter = (counter + 0x9e3779b9) >>> 0;
    let bits = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / UINT32_RANGE;
  };
}

export function generateDigits(
  random: Random,
  length: number,
  radix: number,
): string {
  return Array.from({ length }, () =>
    Math.floor(random() * radix).toString(radix),
  ).join('');
}

export function generateId(random: Random, prefix: string): string {
  return `${prefix}-${generateDigits(random, 12, 16)}`;
}

export function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  const item = items[Math.floor(random() * items.length)];
  if (item === undefined) {
    throw new Error('items must not be empty');
  }
  return item;
}
