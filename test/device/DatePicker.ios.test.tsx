import { fireEvent, render, screen } from '@testing-library/react-native';
import { PhoneDatePicker } from '@/device/DatePicker';

const VALUE = new Date('2027-03-01T08:00');
const PICKED = new Date('2027-03-01T07:30');

function show(props) {
  render(<PhoneDatePicker mode="time" label="Pick" value={VALUE} {...props} />);
  return screen.root;
}

test.each([
  ['date', 'inline'],
  ['time', 'spinner'],
])('a %s is picked in the %s style', (mode, style) => {
  expect(show({ mode })).toHaveProp('displayIOS', style);
});

test('the picker follows the app’s theme', () => {
  expect(show({ isDark: true })).toHaveProp('themeVariant', 'dark');
});

test('turning the wheel hands on the time', () => {
  const onPick = jest.fn();

  fireEvent(show({ onPick }), 'change', { nativeEvent: { timestamp: PICKED.getTime() } });

  expect(onPick).toHaveBeenCalledWith(PICKED);
});
