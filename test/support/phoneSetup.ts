import 'react-native-gesture-handler/jestSetup';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { Uniwind } from 'uniwind';
import { THEME_NAMES } from '@/lib/settings/themes';
import { readThemeColors } from './themeColors';

// Each library's own stand-in for its native part.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Nothing has a native view here, and the sheets warn about a scroll view without one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// FlashList draws the rows that fit its measured size, and nothing is measured here.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(80),
  };
});

const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phone, screen: phone });

// Jest compiles no CSS, so the themes and their colours are registered by hand.
const DERIVED_COLORS = [
  'overlay',
  ...['accent', 'default', 'danger', 'danger-soft'].map((name) => `${name}-hover`),
  ...['accent', 'success', 'warning', 'danger'].map((name) => `${name}-soft-foreground`),
];
Uniwind.themes.push(...THEME_NAMES);
for (const theme of THEME_NAMES) {
  const colors = readThemeColors(theme);
  const entries = [
    ...Object.entries(colors),
    ...DERIVED_COLORS.map((name) => [name, colors.default]),
  ];
  Uniwind.updateCSSVariables(theme, {
    '--theme': 'default',
    ...Object.fromEntries(entries.map(([name, color]) => [`--color-${name}`, color])),
  });
}

beforeEach(() => {
  jest.mocked(AccessibilityInfo.getRecommendedTimeoutMillis).mockImplementation(async (ms) => ms);
});

const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

afterEach(() => {
  const printed = complaints.flatMap((spy) => spy.mock.calls.splice(0));
  expect(printed).toEqual([]);
});
