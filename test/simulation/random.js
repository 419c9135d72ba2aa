import { createHash } from 'node:crypto';

/** A source of random values that depends on `seed` alone. */
export function createRandom(seed) {
  let drawCount = 0;

  function drawDigest() {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest();
  }

  const drawFraction = () => drawDigest().readUInt32BE() / 2 ** 32;
  const drawInteger = (limit) => Math.floor(drawFraction() * limit);

  return {
    drawFraction,
    /** From 0 to `limit`, exclusive. */
    drawInteger,
    drawBoolean: (probability = 0.5) => drawFraction() < probability,
    /** Undefined when `items` is empty. */
    drawItem: (items) => items[drawInteger(items.length)],
    drawId: () =>
      drawDigest()
        .toString('hex')
        .replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5'),
    /** Returns a key of `options`, in proportion to each option's `weight`. */
    drawWeightedKey(options) {
      const keys = Object.keys(options).flatMap((key) => Array(options[key].weight).fill(key));
      return keys[drawInteger(keys.length)];
    },
  };
}
