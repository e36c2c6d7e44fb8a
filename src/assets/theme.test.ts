import { palette, raisedPalette } from './theme';

// WCAG 2 relative luminance and contrast ratio.
function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (light + 0.05) / (dark + 0.05);
}

const TEXT_TONES = ['text', 'label', 'hint', 'sheetText', 'accent', 'warning', 'error'];

it.each([
  ['screen', palette],
  ['bar', palette],
  ['card', palette],
  ['cardMuted', palette],
  ['sheet', raisedPalette],
  ['dialog', raisedPalette],
])('every text tone has a contrast of 4.5 on %s', (ground, tones) => {
  expect(TEXT_TONES.filter((tone) => contrast(tones[tone], palette[ground]) < 4.5)).toEqual([]);
});

it('button labels have a contrast of 4.5', () => {
  expect(contrast(palette.onAccent, palette.accent)).toBeGreaterThanOrEqual(4.5);
  expect(contrast(palette.text, palette.destructive)).toBeGreaterThanOrEqual(4.5);
});
