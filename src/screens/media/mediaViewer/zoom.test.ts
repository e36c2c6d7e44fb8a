import { WHOLE, zoomedView } from './zoom';

// The picture fits as 400 by 200.
const changed = (view, change) => zoomedView(view, { width: 400, height: 600 }, 2, change);

test('the spot under the fingers stays under them', () => {
  expect(changed(WHOLE, { by: 4, about: [300, 320] })).toEqual({ scale: 4, x: -300, y: -60 });
});

test('a drag stops at the picture’s edge, and a pinch at the whole picture', () => {
  const atEdge = changed({ scale: 4, x: 0, y: 0 }, { shift: [5000, -5000] });
  expect(atEdge).toEqual({ scale: 4, x: 600, y: -100 });
  const { scale, x, y } = changed(atEdge, { by: 0.01, about: [10, 10] });
  expect([scale, Math.abs(x), Math.abs(y)]).toEqual([1, 0, 0]);
});
