import { livedDay, localHourOf } from '@/lib/time/lived';
import { localTimeIn } from '@/lib/time/timeOfDay';
import type { Item, ItemState } from '@/types/item.types';
import type { Log } from '@/types/log.types';
import type { StepLog, StepRecord } from '@/types/routine.types';
import type { Day } from '@/types/time.types';

/** A step, with the days on which it counts. */
export interface PlannedStep extends StepRecord, ItemState {
  routine: Item;
  /** Infinite where it has no beginning or no end. */
  firstDay: Day;
  lastDay: Day;
}

/** A step on one day. */
export interface RoutineStep extends PlannedStep {
  /** The first log that did it. */
  doneBy: StepLog | null;
  /** The name of the other routine whose run that was. */
  doneIn: string | null;
}

export interface RoutineRun {
  logs: Log[];
  early: RoutineStep[];
  /** Only the user knows a book's page. */
  needPage: RoutineStep[];
  skipped: RoutineStep[];
}

export const isDone = (step: RoutineStep) => step.doneBy !== null;

export const isComplete = (steps: RoutineStep[]) => steps.length > 0 && steps.every(isDone);

/** True for a list's step whose member has left the list. */
export const lacksMember = ({ item, memberName }: PlannedStep) =>
  item.kind === 'list' && memberName === null;

export const countsOn = (step: PlannedStep, day: Day) =>
  step.firstDay <= day && day <= step.lastDay;

/** The step itself, and the same one in every other routine that is in use. */
export function sharersOf(step: PlannedStep, steps: PlannedStep[]): PlannedStep[] {
  return steps.filter(
    (other) =>
      other === step ||
      (other.itemId === step.itemId && other.memberId === step.memberId && !other.routine.hidden),
  );
}

/** The steps that a day has, given that day's logs. This alone decides what is done. */
export function stepsOn(
  plan: PlannedStep[],
  day: Day,
  logs: StepLog[],
  startHour: number,
): RoutineStep[] {
  const steps = plan.filter((step) => countsOn(step, day));

  return steps.map((step) => {
    const isOwn = (log: StepLog) =>
      step.sharing !== 'each' || ownerOf(log, sharersOf(step, steps), startHour) === step.routineId;
    const doneBy =
      logs.find(
        (log) => log.itemId === step.itemId && log.memberId === step.memberId && isOwn(log),
      ) ?? null;
    const runBy = doneBy?.routineId ?? step.routineId;
    const doneIn =
      runBy === step.routineId ? null : plan.find(({ routineId }) => routineId === runBy);
    return Object.assign({ doneBy, doneIn: doneIn?.routine.name ?? null }, step);
  });
}

/** A run's log belongs to its routine, and any other to the routine whose time began last. */
function ownerOf(log: StepLog, sharers: PlannedStep[], startHour: number): string | undefined {
  const routines = sharers.map(({ routine }) => routine);
  const runner = routines.find(({ id }) => id === log.routineId);
  if (runner) return runner.id;

  const day = livedDay(log.localAt, startHour);
  const beginningOf = ({ beginsAt }: Item) =>
    beginsAt === null ? localHourOf(day, startHour) : localTimeIn(day, beginsAt, startHour);
  routines.sort((a, b) => beginningOf(a) - beginningOf(b));
  return (routines.findLast((routine) => beginningOf(routine) <= log.localAt) ?? routines[0])?.id;
}
