import { countsOn, sharersOf } from '@/lib/routines/steps';
import { commit } from '@/services/commit';
import { changeItem } from '@/services/items/item.service';
import { currentDay } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import type { Sharing } from '@/types/routine.types';
import { changeStep } from './lineup.service';
import { getPlan } from './step.service';

const EVENING = '17:00';
const LATE_NAME = /evening|night|bed|dinner/i;

/** How a routine shares its steps, as its sheet holds it. */
export interface SharingDraft {
  /** By item id. */
  sharing: Record<string, Sharing>;
  /** The routine that counts from the start of the day. */
  firstId: string;
  /** By routine id. */
  beginsAt: Record<string, string>;
}

/** The routine's steps that are also in another, and all the routines concerned. */
export function getSharing(app: AppRuntime, routineId: string) {
  const plan = getPlan(app).filter((step) => countsOn(step, currentDay(app)));
  const shared = plan
    .filter((step) => step.routineId === routineId)
    .map((step) => ({ step, sharers: sharersOf(step, plan) }))
    .filter(({ sharers }) => sharers.length > 1);
  const routines = new Set(shared.flatMap(({ sharers }) => sharers.map(({ routine }) => routine)));

  return {
    shared,
    routines: [...routines].sort((a, b) => a.createdAt - b.createdAt),
    isUndecided: shared.some(({ step }) => step.sharing === null),
  };
}

export function getSharingDraft(app: AppRuntime, routineId: string): SharingDraft {
  const { shared, routines } = getSharing(app, routineId);
  const untimed = routines.filter(({ beginsAt }) => beginsAt === null);
  const first = untimed.find(({ name }) => !LATE_NAME.test(name)) ?? untimed[0];

  return {
    sharing: Object.fromEntries(
      shared.map(({ step, sharers }) => [
        step.itemId,
        sharers.some(({ sharing }) => sharing === 'each') ? 'each' : 'once',
      ]),
    ),
    firstId: first?.id ?? routineId,
    beginsAt: Object.fromEntries(routines.map(({ id, beginsAt }) => [id, beginsAt ?? EVENING])),
  };
}

/** A step's rule holds in every routine that has it. */
export function saveSharing(
  app: AppRuntime,
  routineId: string,
  draft = getSharingDraft(app, routineId),
): void {
  const { shared, routines } = getSharing(app, routineId);
  commit(app, () => {
    for (const step of shared.flatMap(({ sharers }) => sharers)) {
      changeStep(app, step, { sharing: draft.sharing[step.itemId] });
    }
    for (const { id } of routines) {
      changeItem(app, id, { beginsAt: id === draft.firstId ? null : draft.beginsAt[id] });
    }
  });
}
