import { decimalToText, parseDecimal, stepDecimal } from '@/lib/text/numbers';
import { parseInterval, toIntervalDraft } from '@/lib/time/interval';

test.each([
  ['0,5', 0.5],
  ['0.5', 0.5],
  [' ,5 ', 0.5],
  ['2.', 2],
  ['0,125', 0.125],
  ['1 500', 1500],
  ['٢٥٠', 250],
  ['۲٫۵', 2.5],
  ['２５０', 250],
  ['', null],
])('the amount "%s" is %s', (text, expected) => {
  expect(parseDecimal(text, 'amount')).toBe(expected);
});

test.each(['1,2,3', '-1', '1e3', 'two', '1 5', '.'])('the amount "%s" is refused', (text) => {
  expect(() => parseDecimal(text, 'amount')).toThrow('Enter a number');
});

test('an amount that could be thousands or decimals is refused, naming both', () => {
  expect(() => parseDecimal('1,500', 'amount')).toThrow('Type 1500 or 1.5.');
});

test.each([0.5, 1.125, 1500, 0.000001])('%s is read back from its own text', (value) => {
  expect(parseDecimal(decimalToText(value), 'amount')).toBe(value);
});

test.each([
  ['', 1, '1'],
  ['1,1', -1, '0.1'],
  ['0.5', -1, ''],
])('stepping "%s" by %i gives "%s"', (text, by, expected) => {
  expect(stepDecimal(text, by)).toBe(expected);
});

test('an interval of "1,5" hours is 90 minutes', () => {
  expect(parseInterval({ amount: '1,5', unit: 'hour' }, 'interval')).toBe(90);
});

test('an interval of nothing is refused', () => {
  expect(() => parseInterval({ amount: '0', unit: 'day' }, 'interval')).toThrow(
    'at least 1 minute',
  );
});

test.each([
  { amount: '2.5', unit: 'hour' },
  { amount: '90', unit: 'minute' },
  { amount: '30', unit: 'day' },
])('an interval of $amount $unit reads back as typed', (typed) => {
  expect(toIntervalDraft(parseInterval(typed, 'interval'), typed.unit)).toEqual(typed);
});

test('an interval is shown in its largest whole unit', () => {
  expect(toIntervalDraft(48 * 60)).toEqual({ amount: '2', unit: 'day' });
});
