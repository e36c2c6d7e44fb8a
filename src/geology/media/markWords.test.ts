import fc from 'fast-check';

import { layOutWords, scaleBarLabel } from './markWords';

const SENTENCE = 'Quartz vein with pyrite and minor galena, offset 20 cm by a late sinistral fault';
const PHOTO = { width: 4000, height: 3000 };
const at = (...spots) => ({ tool: spots.length > 1 ? 'scale' : 'text', spots });

test('a short text is one line, centred where it was put', () => {
  expect(layOutWords('Vein', at([2000, 900]), PHOTO).lines).toMatchObject([
    { words: 'Vein', x: 2000, y: 900 },
  ]);
});

test('a sentence of 80 letters wraps between words, at the usual size', () => {
  const { fontSize, lines } = layOutWords(SENTENCE, at([2000, 900]), PHOTO);
  expect([SENTENCE.length, fontSize]).toEqual([80, 180]);
  expect(lines.length).toBeGreaterThan(1);
  expect(lines.map(({ words }) => words).join(' ')).toBe(SENTENCE);
});

test('any words, put anywhere on any picture, lie wholly inside it', () => {
  const side = fc.integer({ min: 300, max: 8000 });
  const spot = fc.tuple(fc.integer({ min: -100, max: 8100 }), fc.integer({ min: -100, max: 8100 }));
  const spots = fc.array(spot, { minLength: 1, maxLength: 2 });
  fc.assert(
    fc.property(
      fc.string({ maxLength: 400, size: 'max' }),
      spots,
      side,
      side,
      (text, ends, width, height) => {
        const { fontSize, lines } = layOutWords(text, at(...ends), { width, height });
        expect(lines.map(({ words }) => words.replaceAll(' ', '')).join('')).toBe(text.replaceAll(' ', ''));
        for (const line of lines) {
          expect(Math.min(line.x, width - line.x)).toBeGreaterThan(line.width / 2);
          expect(Math.min(line.y, height - line.y)).toBeGreaterThan(fontSize / 2);
        }
      },
    ),
  );
});

test.each([
  [0.0005, 'm', '0.5 mm'],
  [0.00002, 'm', '0.02 mm'],
  [0.02426, 'm', '24.26 mm'],
  [0.1, 'm', '0.10 m'],
  [0.33, 'm', '0.33 m'],
  [0.0381, 'ft', '1.5 in'],
  [0.3048, 'ft', '1.00 ft'],
])('a scale bar of %d m reads, in %s, %s', (lengthM, unit, label) => {
  expect(scaleBarLabel(lengthM, unit)).toBe(label);
});
