import fc from 'fast-check';

import {
  compareNames,
  inNameOrder,
  namesakes,
  nextName,
  nextOwnName,
  prepareNames,
  sameName,
  withSharedNames,
} from './names';

describe('name order', () => {
  it('is natural, and ignores case and padding', () => {
    const ordered = ['7', 'BH2', 'bh03', 'BH10', 'BH10A', 'P-0', 'P-9', 'P-999', 'P-1000'];
    expect([...ordered].reverse().sort(compareNames)).toEqual(ordered);
  });

  it('follows the numbers within a series', () => {
    fc.assert(
      fc.property(fc.nat(), fc.nat(), fc.nat(12), (a, b, width) => {
        fc.pre(a !== b);
        expect(compareNames(`P-${String(a).padStart(width, '0')}`, `P-${b}`)).toBe(Math.sign(a - b));
      }),
      { seed: 1 },
    );
  });

  it('leaves the given array as it was', () => {
    const records = [{ name: 'B' }, { name: 'A' }];
    expect(inNameOrder(records)).toEqual([{ name: 'A' }, { name: 'B' }]);
    expect(records[0].name).toBe('B');
  });
});

it('finds namesakes whatever their case', () => {
  const records = [{ name: 'P-1' }, { name: 'P-10' }, { name: 'p-1' }];
  expect(namesakes(records, ' P-1 ')).toEqual([records[0], records[2]]);
  expect(namesakes(records, 'P-2')).toEqual([]);
});

it('keeps the order and the namesakes right through any saves, for the earlier lists too', () => {
  const save = fc.record({ place: fc.nat(12), number: fc.option(fc.nat(15)) });
  fc.assert(
    fc.property(fc.array(fc.array(save, { maxLength: 4 }), { maxLength: 25 }), (commits) => {
      const lists = [[]];
      let ids = 1000;
      for (const saves of commits) {
        const list = [...lists.at(-1)];
        for (const { place, number } of saves)
          list.splice(
            place,
            1,
            ...(number === null ? [] : [{ id: `${ids++}`, number, name: `S-${number}` }]),
          );
        lists.push(list);
        for (const each of lists.slice(-2)) {
          const sorted = [...each].sort((a, b) => a.number - b.number || a.id - b.id);
          const bearing = (wanted) => sorted.filter(({ number }) => number === wanted);
          expect(inNameOrder(each)).toEqual(sorted);
          expect(new Set(namesakes(each, 's-3'))).toEqual(new Set(bearing(3)));
          expect(withSharedNames(each)).toEqual(sorted.filter(({ number }) => bearing(number).length > 1));
        }
      }
    }),
  );
});

it('reads a long list a step at a time, and after a save reads almost none of it again', async () => {
  const read = new Set();
  const sample = (number) => ({
    number,
    get name() {
      read.add(number);
      return `S-${number}`;
    },
  });
  const samples = Array.from({ length: 5000 }, (_, place) => sample((place * 7) % 5000));
  const readByStep = [];
  await prepareNames(samples, () => void readByStep.push(read.size));
  expect(readByStep.slice(0, 5)).toEqual([1000, 2000, 3000, 4000, 5000]);

  read.clear();
  const saved = [sample(5000), ...samples.slice(1)];
  expect(inNameOrder(saved).every(({ number }, place) => number === place + 1)).toBe(true);
  expect(namesakes(saved, 'S-0')).toEqual([]);
  expect(read.size).toBeLessThan(20);
});

describe('the next auto ID', () => {
  it.each([
    [[], '', 'P-001'],
    [['P-999'], '', 'P-1000'],
    [['A00099'], '', 'A00100'],
    [['P-007', 'P-002'], '', 'P-008'],
    [['P-004', 'Old adit'], '', 'P-005'],
    [['P-004', 'ST12'], '', 'ST13'],
    [['P-004'], 'ab', 'AB-P-001'],
    [['AB-P-001', 'JS-P-009'], 'AB', 'AB-P-002'],
    [['AB24-007', 'ABC-050'], 'AB', 'AB24-008'],
  ])('after %j with initials "%s" is %s', (names, initials, expected) => {
    expect(nextName(names, { prefix: 'P', initials })).toBe(expected);
  });

  it.each([
    [['JK-P-003', 'A00099'], [], 'A00100'],
    [['KAL24-P-099', 'Old adit'], [], 'KAL24-P-100'],
    [['P-004'], [], 'JK-P-001'],
    [['AB-P-004'], [], 'JK-P-001'],
    [['JK-P-003'], ['A00099'], 'JK-P-004'],
    [['A00099'], ['A00150'], 'A00151'],
  ])('for JK, who logged %j beside %j from another device, is %s', (own, others, expected) => {
    const logged = [
      ...own.map((name) => ({ id: name, name, createdBy: 'me' })),
      ...others.map((name) => ({ id: name, name, createdBy: 'other' })),
    ];
    expect(nextOwnName(logged, 'me', { prefix: 'P', initials: 'JK' })).toBe(expected);
  });

  it('does not go on with an imported series, which every phone would', () => {
    const imported = { id: '2ed6657d-e927-568b-95e1-2665a8aea6a2', name: 'HAM-59', createdBy: 'me' };
    expect(nextOwnName([imported], 'me', { prefix: 'P', initials: 'JK' })).toBe('JK-P-001');
    const typed = { id: 'typed', name: 'A00099', createdBy: 'me' };
    expect(nextOwnName([typed, imported], 'me', { prefix: 'P', initials: 'JK' })).toBe('A00100');
  });

  it('never repeats a name', () => {
    const name = fc.stringMatching(/^(AB-)?[Pp]?-?[019]{0,18}$/);
    fc.assert(
      fc.property(fc.array(name), fc.constantFrom('', 'AB'), (names, initials) => {
        for (let turn = 0; turn < 3; turn++) {
          const next = nextName(names, { prefix: 'P', initials });
          expect(names.filter((used) => sameName(used, next))).toEqual([]);
          names = [...names, next];
        }
      }),
      { seed: 1, numRuns: 500, examples: [[[`P-${'9'.repeat(15)}`], '']] },
    );
  });
});
