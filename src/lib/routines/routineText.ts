import { joinParts } from '@/lib/text/text';
import { formatClock } from '@/lib/time/dateText';
import { formatAgo } from '@/lib/time/elapsed';
import { describeCooldown } from '@/lib/today/tileText';
import type { Item } from '@/types/item.types';
import { isComplete, isDone, type PlannedStep, type RoutineRun, type RoutineStep } from './steps';

export const stepName = ({ item, memberName }: PlannedStep) =>
  joinParts([item.name, memberName], ': ');

export const stepNames = (steps: PlannedStep[]) => steps.map(stepName).join(', ');

/** What a run did besides logging, such as "Already done: Vitamins · Early: Ibuprofen". */
export function describeRun({ skipped, early }: RoutineRun): string {
  const list = (label: string, steps: RoutineStep[]) =>
    steps.length > 0 && `${label}: ${stepNames(steps)}`;
  const leftOut = skipped.filter((step) => !isDone(step));
  return joinParts([
    list('Already done', skipped.filter(isDone)),
    list('Left out', leftOut),
    list('Early', early),
  ]);
}

export function describeProgress(steps: RoutineStep[]): string {
  if (steps.length === 0) return 'No steps today';
  if (isComplete(steps)) return 'All done today';
  return `Today: ${steps.filter(isDone).length} of ${steps.length}`;
}

export function describeStep(step: RoutineStep, now: number, uses24h: boolean) {
  const { doneBy, doneIn, runningSince, lastAt, item } = step;
  const cooldown = describeCooldown(step, now);
  const done =
    doneBy &&
    joinParts([formatClock(doneBy.at, uses24h, doneBy.offsetMin), doneIn && `in ${doneIn}`], ', ');
  // A list's last log may be of another member.
  const notDone = joinParts([
    'Not yet',
    item.kind !== 'list' && lastAt !== null && `last logged ${formatAgo(lastAt, now)}`,
  ]);
  return {
    title: stepName(step),
    detail: joinParts([
      done ? `Done ${done}` : notDone,
      runningSince !== null && 'still running',
      cooldown && `cooldown ${cooldown}`,
    ]),
  };
}

/** Why a run passes over an item that is not on Today. */
export const describeLeftOut = ({ hidden }: Item) =>
  `${hidden ? 'Hidden' : 'No longer being read'}, so left out`;
