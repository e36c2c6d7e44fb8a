import { drawnTo, erasedAt, isDrawn } from './marks';

const mark = (tool, ...spots) => ({ tool, spots, color: '#000000', text: '', lengthM: null });

test('the eraser takes a line between its spots, and not beyond its end', () => {
  const line = mark('pen', [0, 0], [100, 0]);
  expect(erasedAt([line], [50, 9], 10)).toEqual([]);
  expect(erasedAt([line], [111, 0], 10)).toEqual([line]);
});

test('an arrow keeps only its ends, and a tap makes none', () => {
  expect(drawnTo(mark('arrow', [0, 0], [5, 5]), [30, 40]).spots.flat()).toEqual([0, 0, 30, 40]);
  expect([isDrawn(mark('arrow', [0, 0]), 10), isDrawn(mark('pen', [0, 0]), 10)]).toEqual([false, true]);
});
