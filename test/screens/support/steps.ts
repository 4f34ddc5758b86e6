import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** A browser shows a string outside Text, but a phone can't. */
function stringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  if (!node || node.type === 'Text') return [];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap(stringsOutsideText);
}

/** Moves the fake clock on. */
export async function pass(ms) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  expect(stringsOutsideText(screen.toJSON())).toEqual([]);
}

// React draws between turns, and what it draws may ask the server for more.
const TURNS = 6;

/** Lets the app finish all that needs no time to pass. */
export async function settle() {
  for (let turn = 0; turn < TURNS; turn++) await pass(1);
}

export const control = (name, role = 'button') => screen.getByRole(role, { name });

export async function tap(name, role?) {
  await userEvent.press(control(name, role));
  await settle();
}

export async function fill(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

/** The person leaves the app, as for the phone's settings, and comes back. */
export async function leaveAndReturn() {
  for (const state of ['background', 'active']) {
    for (const [event, listener] of AppState.addEventListener.mock.calls)
      if (event === 'change') act(() => listener(state));
    await settle();
  }
}

export function expectShown(...texts) {
  for (const text of texts) expect(screen.getByText(text)).toBeVisible();
}

export function expectGone(...texts) {
  for (const text of texts) expect(screen.queryByText(text)).not.toBeOnTheScreen();
}

export async function requestCode(number = '098765 43210') {
  await fill('Mobile number', number);
  await tap('Send code');
}

export async function signIn() {
  await requestCode();
  await fill('One-time code', '004217');
}
