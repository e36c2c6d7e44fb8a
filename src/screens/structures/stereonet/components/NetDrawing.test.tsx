import { fireEvent, render, screen } from '@testing-library/react-native';

import { STRUCTURE_TYPES } from '@/records/kinds/structure';
import { structureWith } from '@test/support/structures';

import { NetDrawing } from './NetDrawing';

const plotted = (count: number) =>
  Array.from({ length: count }, (_, n) => ({
    structure: structureWith({ type: STRUCTURE_TYPES[n % 7] }),
    plane: { dipDirDeg: (120 + 180 * n) % 360, dipDeg: 45 },
  }));

test('20,000 poles are all drawn, in one path a type', () => {
  render(
    <NetDrawing
      net="schmidt"
      plotStyle="poles"
      drawn={plotted(20_000)}
      lines={[]}
      summary="Net"
      onTap={jest.fn()}
    />,
  );
  const paths = screen.getAllByTestId(/^poles-/);
  expect(paths).toHaveLength(7);
  expect(paths.flatMap((path) => path.props.d.match(/M/g))).toHaveLength(20_000);
});

test('a touch up and to the left of the centre finds the pole at 300/45', () => {
  const [drawn, onTap] = [plotted(2), jest.fn()];
  render(<NetDrawing net="schmidt" plotStyle="poles" drawn={drawn} lines={[]} summary="Net" onTap={onTap} />);
  const net = screen.getByLabelText('Net');
  fireEvent(net, 'layout', { nativeEvent: { layout: { width: 320 } } });
  fireEvent(net, 'responderRelease', { nativeEvent: { locationX: 96, locationY: 123 }, preventDefault() {} });
  expect(onTap).toHaveBeenCalledWith([drawn[0].structure]);
});
