import { groupBy } from './groupBy';

test('groups keep the order of their keys and of their items', () => {
  expect([...groupBy(['shale', 'granite', 'schist', 'gneiss', 'tuff'], (rock) => rock[0])]).toEqual([
    ['s', ['shale', 'schist']],
    ['g', ['granite', 'gneiss']],
    ['t', ['tuff']],
  ]);
});
