import { createHash } from 'node:crypto';

import fc from 'fast-check';

import { MemoryFiles } from '@test/support/memoryFiles';

import { nameUuid, nameUuids } from './derivedId';

function version5(name: string) {
  const hash = createHash('sha1')
    .update(Buffer.from('6f1d3c0e8b5a4f27a9c4d2e7b1305c68', 'hex'))
    .update(name)
    .digest();
  hash[6] = (hash[6] & 0x0f) | 0x50;
  hash[8] = (hash[8] & 0x3f) | 0x80;
  return hash.toString('hex', 0, 16).replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

test('ids are version 5 uuids, one at a time and in a batch, for names of any length and script', async () => {
  const names = fc.array(fc.string({ unit: 'grapheme', maxLength: 140, size: 'max' }));
  const match = async (all: string[]) => {
    expect(all.map((name) => nameUuid(name))).toEqual(all.map(version5));
    expect(await nameUuids(all, new MemoryFiles())).toEqual(all.map(version5));
  };
  await fc.assert(fc.asyncProperty(names, match), { seed: 5, numRuns: 100 });
});
