import fc from 'fast-check';

import { nextOrder, placeInOrder } from './mapLayerOrder';

const START = { ids: [], shuffles: 0 };
const placed = (order) => order.ids.map((id, index) => ({ id, ...placeInOrder(order, index) }));

test('adding each new key just above the layer that it names gives the order that was asked for', () => {
  fc.assert(
    fc.property(fc.array(fc.shuffledSubarray([...'abcdef'])), (wishes) => {
      let [order, drawn] = [START, [{ id: 'ground', key: '' }]];
      for (const ids of wishes) {
        const wanted = placed((order = nextOrder(order, ids)));
        drawn = drawn.filter(({ key }) => !key || wanted.some((layer) => layer.key === key));
        for (const layer of wanted.filter(({ key }) => !drawn.some((old) => old.key === key)))
          drawn.splice(drawn.findIndex(({ id }) => id === layer.above) + 1, 0, layer);
        expect(drawn.map(({ id }) => id)).toEqual(['ground', ...ids]);
      }
    }),
    { seed: 1 },
  );
});

test('a new layer leaves all but its neighbour on the map', () => {
  const before = nextOrder(START, [...'abcd']);
  const keys = placed(before).map(({ key }) => key);
  const added = placed(nextOrder(before, [...'axbcd'])).filter(({ key }) => !keys.includes(key));
  expect(added.map(({ id }) => id)).toEqual(['x', 'b']);
});
