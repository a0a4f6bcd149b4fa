import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

/** The chips for something remembered late. Each counts back from the moment it is pressed. */
export const BACKDATES = [
  { label: '5m ago', ms: minutesToMilliseconds(5) },
  { label: '15m ago', ms: minutesToMilliseconds(15) },
  { label: '30m ago', ms: minutesToMilliseconds(30) },
  { label: '1h ago', ms: minutesToMilliseconds(60) },
];
