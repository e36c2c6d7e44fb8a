import { fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Text } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { Sheet } from '.';

// The icon font loads after these tests have ended.
jest.mock('@/components/controls/Icon', () => ({ Icon: () => null }));

function open(props = {}) {
  const onClose = jest.fn();
  render(
    <Sheet visible title="Layers" onClose={onClose} {...props}>
      <Text>Tracks</Text>
    </Sheet>,
    { wrapper: PaperProvider },
  );
  return onClose;
}

const scrim = () => screen.queryByTestId('scrim', { includeHiddenElements: true });

it('closes on the scrim', () => {
  const onClose = open();
  fireEvent.press(scrim());
  expect(onClose).toHaveBeenCalledTimes(1);
});

it("takes Android's back button for itself", () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = open();
  expect(listen.mock.lastCall[1]()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('has no scrim when it is not modal', () => {
  open({ modal: false });
  expect(screen.getByText('Tracks')).toBeVisible();
  expect(scrim()).toBeNull();
});
