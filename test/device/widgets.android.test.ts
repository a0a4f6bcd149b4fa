import { AppRegistry } from 'react-native';
import { widgets } from '@/device/widgets';
import { WIDGET_ENTRY } from '../support/widgetEntry';

// The library's own JavaScript runs, down to its native module.
const mockNative = { getWidgetInfo: async () => [{ widgetId: 1 }], drawWidgetById: jest.fn() };
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  get AndroidWidget() {
    return mockNative;
  },
}));

const flatten = (node) => [node.props, ...(node.children ?? []).flatMap(flatten)];

async function draw(changes = {}) {
  await widgets.show([{ ...WIDGET_ENTRY, ...changes }]);
  await new Promise(setImmediate);
  return flatten(mockNative.drawWidgetById.mock.lastCall[0].light);
}

test('the widget draws the count, the latest logs, sleep and the buttons', async () => {
  expect((await draw()).flatMap(({ text }) => text ?? [])).toEqual([
    '4',
    'logs on Mon',
    '11:00  Coffee',
    'Awake since 06:30 · Slept 7h 30m',
    'Coffee',
  ]);
});

test('without Super Fast Log, every tap only opens the app', async () => {
  const parts = await draw({ buttonsLog: false, sleep: undefined });

  expect(parts.flatMap(({ clickAction }) => clickAction ?? [])).toEqual(['OPEN_APP', 'OPEN_APP']);
});

test('a press on a drawn button reaches the app with its item', async () => {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const handle = jest.fn();
  widgets.onWake(handle);
  const { clickAction, clickActionData } = (await draw()).findLast((part) => part.clickAction);

  await register.mock.lastCall[1]()({
    widgetAction: 'WIDGET_CLICK',
    clickAction,
    clickActionData: JSON.stringify(clickActionData),
  });

  expect(handle).toHaveBeenCalledWith({ itemId: 'coffee', at: expect.any(Number) });
});
