// Starts and drives the real app under jest-expo.
import { navigation } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { App } from '@/App';
import { Workspace } from '@/state/workspace';

export { navigation };

// React Native's own mock of TextInput lacks this.
TextInput.prototype.setSelection = () => {};
jest.useFakeTimers();
const start = jest.spyOn(Workspace, 'start');

/** Lets promises, timers and transitions run out. */
export const settle = (ms = 800) => act(() => jest.advanceTimersByTimeAsync(ms));

/** As from the phone's home screen. An app that was running is ended without warning, and only its files stay. */
export async function launch(): Promise<Workspace> {
  const running = await start.mock.results.at(-1)?.value;
  await running?.slices?.release();
  if (running) screen.unmount?.();
  render(<App />);
  await settle();
  return start.mock.results.at(-1).value;
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await settle();
}

export async function typeInto(fields: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(fields))
    fireEvent.changeText(screen.getByLabelText(label), text);
  await settle(0);
}

export async function goTo(name: string, params?: object): Promise<void> {
  act(() => navigation.navigate(name, params));
  await settle();
}
