import { formatLastLog } from '@/lib/items/itemText';
import { joinParts } from '@/lib/text/text';
import { describeCooldown } from '@/lib/today/tile';
import type { RoutineRun, RoutineStep } from './steps';

/** What a run did besides logging, such as "Skipped Vitamins · Early: Ibuprofen". */
export function describeRun({ skipped, early }: RoutineRun): string {
  const names = (steps: RoutineStep[]) => steps.map(({ item }) => item.name).join(', ');
  return joinParts([
    skipped.length > 0 && `Skipped ${names(skipped)}`,
    early.length > 0 && `Early: ${names(early)}`,
  ]);
}

export function describeStep(step: RoutineStep, now: number) {
  const cooldown = describeCooldown(step, now);
  const { goalPerDay } = step.item;
  const done = goalPerDay === null ? 'Done today' : `${step.todayCount}/${goalPerDay} today`;
  const state = step.runningSince === null ? done : 'Running';
  return {
    title: joinParts([step.item.name, step.memberName], ': '),
    detail: joinParts([
      step.isDone && state,
      formatLastLog(step.lastAt, now),
      cooldown && `cooldown ${cooldown}`,
    ]),
  };
}
