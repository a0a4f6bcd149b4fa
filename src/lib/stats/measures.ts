import { millisecondsInHour } from 'date-fns/constants';
import { average, sum } from '@/lib/collections';
import { formatAmount } from '@/lib/logs/amountText';
import { countOf } from '@/lib/text/text';
import { formatMinutes } from '@/lib/time/elapsed';
import type { MeasuredLog } from '@/types/log.types';
import type { LocalRange } from '@/types/time.types';

export type Measure = 'count' | 'amount' | 'time' | 'score';

interface MeasureRules {
  label: string;
  isIn(log: MeasuredLog): boolean;
  valueIn(logs: MeasuredLog[], range: LocalRange): number;
  format(value: number, unit: string | null): string;
}

const within = (logs: MeasuredLog[], { from, to }: LocalRange) =>
  logs.filter(({ localAt }) => localAt >= from && localAt < to);

const msWithin = ({ localAt, ms }: MeasuredLog, { from, to }: LocalRange) =>
  Math.max(0, Math.min(localAt + (ms ?? 0), to) - Math.max(localAt, from));

export const roughly = (value: number) =>
  value < 100 ? Number(value.toFixed(value < 1 ? 2 : 1)) : Math.round(value);

/** Time is in hours, split at the ends of the range. */
export const MEASURES: Record<Measure, MeasureRules> = {
  count: {
    label: 'Count',
    isIn: () => true,
    valueIn: (logs, range) => within(logs, range).length,
    format: (count) => countOf(roughly(count), 'log'),
  },
  amount: {
    label: 'Amount',
    isIn: ({ amount }) => amount !== null,
    valueIn: (logs, range) => sum(within(logs, range).map(({ amount }) => amount ?? 0)),
    format: (amount, unit) => formatAmount(roughly(amount), unit),
  },
  time: {
    label: 'Time',
    isIn: ({ ms }) => ms !== null,
    valueIn: (logs, range) => sum(logs.map((log) => msWithin(log, range))) / millisecondsInHour,
    format: (hours) => formatMinutes(Math.round(hours * 60)),
  },
  score: {
    label: 'Score',
    isIn: ({ scale }) => scale !== null,
    valueIn: (logs, range) => average(within(logs, range).flatMap(({ scale }) => scale ?? [])),
    format: (score) => (score > 0 ? `${roughly(score)}/10` : 'No score'),
  },
};
