import { Refusal } from '@/lib/errors/refusal';
import { MAX_GOAL, MAX_UNIT_LENGTH } from '@/lib/limits';
import { decimalToText, parseDecimal, parseWholeNumber } from '@/lib/text/numbers';
import { parseOptionalText } from '@/lib/text/text';
import type { Item, Limit } from '@/types/item.types';

export type EachTap = 'justLogs' | 'usualAmount' | 'amount' | 'scale';

/** An item's amounts and limit, as its form holds them. */
export interface AmountDraft {
  unit: string;
  eachTap: EachTap;
  usualAmount: string;
  limit: string;
  /** Null until it is chosen, since 60 logs in place of 60 mg would be no limit at all. */
  limitIn: 'logs' | 'amount' | null;
}

type AmountSettings = Pick<Item, 'unit' | 'usualAmount' | 'asks' | 'maxLogs' | 'maxAmount'>;

export const NO_AMOUNTS: AmountDraft = {
  unit: '',
  eachTap: 'justLogs',
  usualAmount: '',
  limit: '',
  limitIn: null,
};

export function toAmountDraft({
  unit,
  usualAmount,
  asks,
  maxLogs,
  maxAmount,
}: AmountSettings): AmountDraft {
  return {
    unit: unit ?? '',
    eachTap: usualAmount === null ? (asks ?? 'justLogs') : 'usualAmount',
    usualAmount: decimalToText(usualAmount),
    limit: decimalToText(maxLogs ?? maxAmount),
    limitIn: limitInOf({ maxLogs, maxAmount }),
  };
}

function limitInOf({ maxLogs, maxAmount }: Limit): AmountDraft['limitIn'] {
  if (maxLogs !== null) return 'logs';
  return maxAmount === null ? null : 'amount';
}

export function parseAmountDraft({
  eachTap,
  limit,
  limitIn,
  ...draft
}: AmountDraft): AmountSettings {
  const hasLimit = limit.trim() !== '';
  if (hasLimit && limitIn === null) {
    throw new Refusal('Is that a number of logs, or an amount? Choose below.', 'limit');
  }
  const usualAmount =
    eachTap === 'usualAmount' ? parseAboveZero(draft.usualAmount, 'usualAmount') : null;
  const maxAmount = hasLimit && limitIn === 'amount' ? parseAboveZero(limit, 'limit') : null;
  if (usualAmount !== null && maxAmount !== null && maxAmount < usualAmount) {
    throw new Refusal(`That is less than the usual ${usualAmount}.`, 'limit');
  }

  return {
    unit: parseOptionalText(draft.unit, MAX_UNIT_LENGTH, 'unit'),
    usualAmount,
    asks: eachTap === 'amount' || eachTap === 'scale' ? eachTap : null,
    maxLogs: hasLimit && limitIn === 'logs' ? parseWholeNumber(limit, 1, MAX_GOAL, 'limit') : null,
    maxAmount,
  };
}

function parseAboveZero(text: string, field: string): number {
  const amount = parseDecimal(text, field);
  if (!amount) throw new Refusal('Enter an amount above 0.', field);
  return amount;
}
