import '../phone/native/install';
import { act, render } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { PhoneDatePicker } from '@/device/DatePicker';

const VALUE = new Date('2027-03-01T08:00');
const PICKED = new Date('2027-03-01T07:30');
const SET = { action: 'timeSetAction', timestamp: PICKED.getTime() };
const DISMISSED = { action: 'dismissedAction' };

async function answerDialog(answer) {
  const open = (NativeModules.RNCTimePicker.open = jest.fn(async () => answer));
  const handlers = { onPick: jest.fn(), onClose: jest.fn() };
  render(<PhoneDatePicker uses24h mode="time" value={VALUE} {...handlers} />);
  await act(async () => {});
  return { open, ...handlers };
}

test('the dialog opens once, at the present value and in the phone’s clock style', async () => {
  const { open } = await answerDialog(SET);

  expect(open.mock.calls).toMatchObject([[{ value: VALUE.getTime(), is24Hour: true }]]);
});

test('OK hands on the time', async () => {
  expect((await answerDialog(SET)).onPick).toHaveBeenCalledWith(PICKED);
});

test('Cancel picks nothing', async () => {
  expect((await answerDialog(DISMISSED)).onPick).not.toHaveBeenCalled();
});

test.each([SET, DISMISSED])(
  'the field learns that the dialog has gone: $action',
  async (answer) => {
    expect((await answerDialog(answer)).onClose).toHaveBeenCalledTimes(1);
  },
);
