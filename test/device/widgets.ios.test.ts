import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';
import { runInNewContext } from 'node:vm';
import { widgets } from '@/device/widgets';
import { WIDGET_COLORS } from '@/lib/settings/themeColors';
import { WIDGET_ENTRY } from '../support/widgetEntry';

jest.mock('expo-widgets', () => {
  let stored = [];
  const widget = {
    updateTimeline: (entries) => (stored = entries),
    getTimeline: async () => stored,
  };
  return { createWidget: jest.fn(() => widget) };
});

const [[, layoutSource]] = createWidget.mock.calls;
const widget = createWidget();

/** Runs the layout as the extension does: from its source text, with only SwiftUI in scope. */
function draw(props) {
  const parts = [];
  const jsx = (type, partProps) => parts.push({ type, ...partProps });
  const views = Object.fromEntries(
    ['Button', 'HStack', 'Link', 'Spacer', 'Text', 'VStack'].map((name) => [name, name]),
  );
  runInNewContext(`(${layoutSource})`, {
    ...modifiers,
    ...views,
    _jsx: jsx,
    _jsxs: jsx,
    _jsxDEV: jsx,
  })(props, {});
  return parts;
}

test('the widget draws the count, the latest logs and sleep', () => {
  const texts = draw({ ...WIDGET_ENTRY, colors: WIDGET_COLORS, presses: [] }).filter(
    ({ type }) => type === 'Text',
  );

  expect(texts.map(({ children, dateStyle }) => children ?? dateStyle)).toEqual([
    '4',
    'logs on Mon',
    'Coffee',
    'relative',
    'Slept 7h 30m · Awake',
    'relative',
  ]);
});

test('with no data yet, the widget says to open the app', () => {
  expect(draw({})).toMatchObject([{ children: 'Open Awhile' }]);
});

test('a press on a later entry of the timeline is queued for the app', async () => {
  await widgets.show([WIDGET_ENTRY, { ...WIDGET_ENTRY, from: 2000 }]);
  const [, { props }] = await widget.getTimeline();

  Object.assign(
    props,
    draw(props)
      .find(({ type }) => type === 'Button')
      .onPress(),
  );

  expect(await widgets.queuedPresses()).toEqual([{ itemId: 'coffee', at: expect.any(Number) }]);
});

test('without Super Fast Log, a button only opens the app', () => {
  const parts = draw({ ...WIDGET_ENTRY, colors: WIDGET_COLORS, presses: [], buttonsLog: false });

  expect(parts.filter(({ label }) => label)).toEqual([
    { type: 'Link', label: 'Coffee', destination: 'awhile://' },
  ]);
});
