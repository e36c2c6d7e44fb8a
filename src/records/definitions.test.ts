import { kindsUnder, kindsWithCodeField, nestingOf } from './definitions';

test('the kinds under a point or a hole follow from their parents', () => {
  expect(kindsUnder('point').sort()).toEqual(['media', 'sample', 'structure']);
  expect(kindsUnder('hole')).toEqual(expect.arrayContaining(['run', 'domain', 'coreBox', 'sample', 'media']));
  expect(kindsUnder('hole')).not.toContain('shape');
});

test('parents come before their children, and media after all', () => {
  expect([nestingOf('hole'), nestingOf('run'), nestingOf('structure')]).toEqual([0, 1, 1]);
  expect(nestingOf('media')).toBeGreaterThan(nestingOf('coreBox'));
});

test('a lithology code can be on a point or a domain', () => {
  expect(kindsWithCodeField('lithology')).toEqual(['point', 'domain']);
});
