import { fireEvent, render, screen } from '@testing-library/react-native';

import { plotsByType } from '@/geology/structures/stereonetPlot';
import { STRUCTURE_TYPES } from '@/records/kinds/structure';
import { structureWith } from '@test/support/structures';

import { NetDrawing } from './NetDrawing';

async function draw(count: number, onTap = jest.fn()) {
  const structures = Array.from({ length: count }, (_, n) =>
    structureWith({ type: STRUCTURE_TYPES[n % 7], dipDirDeg: (120 + 180 * n) % 360, dipDeg: 45 }),
  );
  const plots = await plotsByType(structures, {});
  render(<NetDrawing net="schmidt" plotStyle="poles" plots={plots} summary="Net" onTap={onTap} />);
  return structures;
}

test('20,000 poles are all drawn, in one path a type', async () => {
  await draw(20_000);
  const paths = screen.getAllByTestId(/^poles-/);
  expect(paths).toHaveLength(7);
  expect(paths.flatMap((path) => path.props.d.match(/M/g))).toHaveLength(20_000);
});

test('a touch up and to the left of the centre finds the pole at 300/45', async () => {
  const onTap = jest.fn();
  const [first] = await draw(2, onTap);
  const net = screen.getByLabelText('Net');
  fireEvent(net, 'layout', { nativeEvent: { layout: { width: 320 } } });
  fireEvent(net, 'responderRelease', { nativeEvent: { locationX: 96, locationY: 123 }, preventDefault() {} });
  expect(onTap).toHaveBeenCalledWith([first]);
});
