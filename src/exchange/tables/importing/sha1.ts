// SHA-1 (FIPS 180-4) of short texts, for name-based ids. A table of 50,000 rows needs as many, and without
// a JIT crypto-js spends most of the import on them. Rows share their first block, so its result is kept.

type State = [number, number, number, number, number];

const FIRST_STATE: State = [0x67452301, 0xefcdab89 | 0, 0x98badcfe | 0, 0x10325476, 0xc3d2e1f0 | 0];
const BLOCK_BYTES = 64;
const words = new Int32Array(80);
let known = { block: '', state: FIRST_STATE };

function afterBlock(state: State, bytes: string, start: number): State {
  const w = words;
  for (let i = 0, at = start; i < 16; i++, at += 4)
    w[i] =
      (bytes.charCodeAt(at) << 24) |
      (bytes.charCodeAt(at + 1) << 16) |
      (bytes.charCodeAt(at + 2) << 8) |
      bytes.charCodeAt(at + 3);
  for (let i = 16; i < 80; i++) {
    const mixed = w[i - 3] ^ w[i - 8] ^ w[i - 14] ^ w[i - 16];
    w[i] = (mixed << 1) | (mixed >>> 31);
  }
  let [a, b, c, d, e] = state;
  for (let i = 0; i < 80; i++) {
    const round =
      i < 20
        ? (d ^ (b & (c ^ d))) + 0x5a827999
        : i < 40
          ? (b ^ c ^ d) + 0x6ed9eba1
          : i < 60
            ? ((b & c) | (d & (b | c))) - 0x70e44324
            : (b ^ c ^ d) - 0x359d3e2a;
    const next = (((a << 5) | (a >>> 27)) + round + e + w[i]) | 0;
    e = d;
    d = c;
    c = (b << 30) | (b >>> 2);
    b = a;
    a = next;
  }
  return [(state[0] + a) | 0, (state[1] + b) | 0, (state[2] + c) | 0, (state[3] + d) | 0, (state[4] + e) | 0];
}

/** `bytes` has one byte in each character. Gives the hash as five 32-bit words. */
export function sha1(bytes: string): State {
  const bits = bytes.length * 8;
  const length = String.fromCharCode(bits >>> 24, (bits >>> 16) & 255, (bits >>> 8) & 255, bits & 255);
  const padded = `${bytes}\x80${'\0'.repeat(((55 - bytes.length) & 63) + 4)}${length}`;
  const block = padded.slice(0, BLOCK_BYTES);
  if (block !== known.block) known = { block, state: afterBlock(FIRST_STATE, block, 0) };
  let { state } = known;
  for (let start = BLOCK_BYTES; start < padded.length; start += BLOCK_BYTES)
    state = afterBlock(state, padded, start);
  return state;
}
