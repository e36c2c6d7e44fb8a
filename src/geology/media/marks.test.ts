import { drawnTo, erasedAt, isDrawn } from './marks';

const mark = (tool, ...spots) => ({ tool, spots, color: '#000000', text: '', lengthM: null });
const square = (side) => ({ width: side, height: side });

test('the eraser takes a line between its spots, and not beyond its end', () => {
  const line = mark('pen', [0, 0], [100, 0]);
  expect(erasedAt([line], [50, 9], square(250))).toEqual([]);
  expect(erasedAt([line], [111, 0], square(250))).toEqual([line]);
});

test('an arrow keeps only its ends, and a tap makes none', () => {
  expect(drawnTo(mark('arrow', [0, 0], [5, 5]), [30, 40]).spots.flat()).toEqual([0, 0, 30, 40]);
  expect([isDrawn(mark('arrow', [0, 0]), 250), isDrawn(mark('pen', [0, 0]), 250)]).toEqual([false, true]);
});

test('a text is erased by any of its letters, where the edge has moved it', () => {
  const text = { ...mark('text', [990, 500]), text: 'Quartz vein, 20 mm' };
  expect(erasedAt([text], [600, 500], square(1000))).toEqual([]);
  expect(erasedAt([text], [600, 600], square(1000))).toEqual([text]);
});

test('a wrapped text is erased by its last line', () => {
  const text = { ...mark('text', [500, 0]), text: 'Quartz vein, 20 mm. '.repeat(8) };
  expect(erasedAt([text], [500, 200], square(1000))).toEqual([]);
  expect(erasedAt([text], [500, 400], square(1000))).toEqual([text]);
});
