import { createHash } from 'node:crypto';

import fc from 'fast-check';

import { derivedId } from './derivedId';

test('an id is the version 5 uuid that Node’s own SHA-1 gives, for keys of any length and script', () => {
  const projectId = '0c2f6a52-7c1e-4a0b-9d55-3f1f6f0e8a11';
  const key = fc.string({ unit: 'grapheme', maxLength: 90, size: 'max' });
  const matches = (key: string, place: number) => {
    const hash = createHash('sha1')
      .update(Buffer.from('6f1d3c0e8b5a4f27a9c4d2e7b1305c68', 'hex'))
      .update(`${projectId} run ${place} ${key}`)
      .digest();
    hash[6] = (hash[6] & 0x0f) | 0x50;
    hash[8] = (hash[8] & 0x3f) | 0x80;
    const uuid = hash.toString('hex', 0, 16).replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
    expect(derivedId(projectId, 'run', key, place)).toBe(uuid);
  };
  fc.assert(fc.property(key, fc.nat(2), matches), { seed: 5, numRuns: 500 });
  for (let length = 0; length < 140; length++) matches('x'.repeat(length), 0);
});
