import fc from 'fast-check';

export function withFlippedBit(bytes: Buffer, bit: number) {
  const copy = Buffer.from(bytes);
  copy[bit >> 3] ^= 1 << (bit & 7);
  return copy;
}

const share = fc.integer({ min: 0, max: 999_999 }).map((millionths) => millionths / 1e6);
const unbiased = fc.noBias(share);

/** One thing that flash or a power cut does to a file, as a function of its bytes. */
export const anyDamage = fc.oneof(
  {
    weight: 5,
    arbitrary: unbiased.map((at) => (bytes) => withFlippedBit(bytes, Math.floor(at * bytes.length * 8))),
  },
  {
    weight: 3,
    arbitrary: fc.tuple(unbiased, fc.integer({ min: 1, max: 4096 })).map(([at, length]) => (bytes) => {
      const start = Math.floor(at * bytes.length);
      return Buffer.from(bytes).fill(0, start, Math.min(start + length, bytes.length));
    }),
  },
  { weight: 1, arbitrary: fc.constant((bytes) => Buffer.concat([bytes, Buffer.alloc(300)])) },
  { weight: 1, arbitrary: fc.constant(() => Buffer.alloc(0)) },
);
