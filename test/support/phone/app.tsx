// Starts and drives the real app under jest-expo.
import { navigation } from '@react-navigation/native';
import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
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
  await cleanupAsync();
  render(<App />);
  await settle();
  return start.mock.results.at(-1).value;
}

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

/** What can be read on the screen, a line for each piece. */
export const screenText = (): string => screen.queryAllByText(/\w/).map(textOf).join('\n');

/** The one in front, where there are several. The library's own error would print the whole tree. */
export function control(name: string | RegExp, role = 'button') {
  const found = screen.queryAllByRole(role, { name }).at(-1);
  if (!found) throw new Error(`No ${role} named ${name} in:\n${screenText()}`);
  return found;
}

export async function press(name: string | RegExp, role?: string): Promise<void> {
  fireEvent.press(control(name, role));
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
