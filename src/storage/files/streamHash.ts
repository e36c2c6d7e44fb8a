import CryptoJS from 'crypto-js/core';
import 'crypto-js/lib-typedarrays';
import 'crypto-js/sha256';

import { progressTicker } from '@/util/progress';

/** About 10 ms of hashing on a phone. */
const STEP_BYTES = 32 * 1024;

interface StreamHash {
  /** Lets the screen draw while it works, however large the chunk. Await each call. */
  add(bytes: Uint8Array): Promise<void>;
  /** The SHA-256 of all that was added, in lower-case hex. */
  finish(): string;
}

export function streamHash(): StreamHash {
  const sha256 = CryptoJS.algo.SHA256.create();
  const tick = progressTicker();
  return {
    async add(bytes) {
      for (let start = 0; start < bytes.length; start += STEP_BYTES) {
        sha256.update(CryptoJS.lib.WordArray.create(bytes.subarray(start, start + STEP_BYTES)));
        await tick(start, bytes.length);
      }
    },
    finish: () => sha256.finalize().toString(),
  };
}
