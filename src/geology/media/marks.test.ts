import { drawnTo, erasedAt, isDrawn, wordsMiddle } from './marks';

const mark = (tool, ...spots) => ({ tool, spots, color: '#000000', text: '', lengthM: null });

test('the eraser takes a line between its spots, and not beyond its end', () => {
  const line = mark('pen', [0, 0], [100, 0]);
  expect(erasedAt([line], [50, 9], 250)).toEqual([]);
  expect(erasedAt([line], [111, 0], 250)).toEqual([line]);
});

test('an arrow keeps only its ends, and a tap makes none', () => {
  expect(drawnTo(mark('arrow', [0, 0], [5, 5]), [30, 40]).spots.flat()).toEqual([0, 0, 30, 40]);
  expect([isDrawn(mark('arrow', [0, 0]), 250), isDrawn(mark('pen', [0, 0]), 250)]).toEqual([false, true]);
});

test('a text is kept inside the picture, and is erased by any of its letters', () => {
  const text = { ...mark('text', [990, 500]), text: 'Quartz vein, 20 mm' };
  expect(wordsMiddle(text.text, 990, 1000)).toBeLessThan(800);
  expect(erasedAt([text], [600, 500], 1000)).toEqual([]);
  expect(erasedAt([text], [600, 600], 1000)).toEqual([text]);
});
