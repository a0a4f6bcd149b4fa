import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { App } from '@/App';
import { createTestApp } from './testApp';
import { at } from './time';

// What a user does, in the words that a test would use for it.

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(AppState.addEventListener).mockClear();
});

const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });

/** Lets promises and short timers run out. */
export async function settle() {
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(looseText(screen.root)).toEqual([]);
}

/** Text outside a Text is an error on a phone, and the test renderer lets it pass. */
function looseText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : node.children.flatMap(looseText);
}

export async function openApp(app) {
  render(<App app={app} />);
  await settle();
}

/**
 * Of several with one name, the last is on top: a dialog's button, or a tile below its suggestion.
 */
const control = (name, role) => screen.getAllByRole(role, { name }).at(-1);

export async function press(name, role = 'button') {
  await user.press(control(name, role));
  await settle();
}

/** A press at a place and time, which the views above the control may take first, as on a phone. */
export async function touch(name, { x = 100, y = 100, ms }) {
  const event = { nativeEvent: { pageX: x, pageY: y, timestamp: ms } };
  const above = [];
  for (let node = control(name, 'button'); node; node = node.parent) {
    if (typeof node.type === 'string') above.unshift(node);
  }
  if (!above.some(({ props }) => props.onStartShouldSetResponderCapture?.(event)))
    await press(name);
}

export async function hold(name) {
  const held = control(name, 'button');
  const isTile = held.props.accessibilityActions !== undefined;
  if (isTile)
    await act(async () => fireGestureHandler(getByGestureTestId(held.props.accessibilityLabel)));
  else await user.longPress(held);
  await settle();
}

export const openTab = (name) => press(name, 'tab');

export async function openFromMenu(name) {
  await press('Menu');
  await press(new RegExp(`^${name}`));
}

export async function openSettings(app = createTestApp()) {
  await openApp(app);
  await openFromMenu('Settings');
  return app;
}

export async function fill(label, text) {
  await user.paste(screen.getByLabelText(label), text);
  await settle();
}

/** Presses a date or time button, and picks `time` in the phone's picker. */
export async function pick(name, time) {
  await press(name);
  fireEvent(screen.getByTestId('date-picker'), 'pick', new Date(at(time)));
  fireEvent(screen.getByTestId('date-picker'), 'close');
  await settle();
}

export async function wait(app, ms) {
  app.advance(ms);
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

function tellAppState(state) {
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state));
}

export async function returnToApp() {
  await act(async () => tellAppState('active'));
  await settle();
}

export const button = (name) => screen.queryByRole('button', { name });
export const heading = (name) => screen.queryByRole('heading', { name });
export const text = (content) => screen.queryAllByText(content)[0] ?? null;

export async function leaveApp(app, forMs) {
  await act(async () => tellAppState('background'));
  app.advance(forMs);
}
