import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { notify } from '@/state/notify';

import { NoticeHost } from '.';

test('a notice that comes just as the last one ends has its full time', () => {
  jest.useFakeTimers();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <NoticeHost />
    </SafeAreaInsetsContext>,
  );
  act(() => notify.saved('Saved photo'));
  act(() => {
    jest.advanceTimersByTime(2490);
    notify.failed('Not saved');
    jest.advanceTimersByTime(20);
  });
  act(() => jest.advanceTimersByTime(6000));
  expect(screen.queryByText('Not saved')).not.toBeNull();
  act(() => jest.advanceTimersByTime(2000));
  expect(screen.queryByText('Not saved')).toBeNull();
});
