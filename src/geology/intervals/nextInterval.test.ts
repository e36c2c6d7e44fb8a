import { nextInterval } from './nextInterval';

const span = (fromM, toM) => ({ fromM, toM });

test('an empty hole has no default', () => expect(nextInterval([], 100)).toBeUndefined());

test('the next starts at the last To, and repeats its length', () => {
  expect(nextInterval([span(1.1, 4.1), span(0, 1.1)], null)).toEqual(span(4.1, 7.1));
  expect(nextInterval([span(10, 13)], null, span(13, 14.5))).toEqual(span(14.5, 16));
});

test('a gap is filled, and then logging goes on from the bottom', () => {
  expect(nextInterval([span(0, 3), span(8, 9)], 100, span(3, 6))).toEqual(span(6, 8));
  expect(nextInterval([span(0, 6), span(8, 9)], 100, span(6, 8))).toEqual(span(9, 10));
});

test('it stops at the total depth, unless it starts there', () => {
  expect(nextInterval([span(54, 57)], 58.4)).toEqual(span(57, 58.4));
  expect(nextInterval([span(54, 57)], 100)).toEqual(span(57, 60));
  expect(nextInterval([span(57, 60)], 60)).toEqual(span(60, 63));
});
