import { selectItems } from '@/db/item.queries';
import { replaceRoutineMembers, selectRoutineMembers } from '@/db/routine.queries';
import { Refusal } from '@/lib/errors/refusal';
import { CATALOG, type RoutineStarter } from '@/lib/items/catalog';
import { ITEM_KINDS } from '@/lib/items/itemKinds';
import { findByName, tidy } from '@/lib/text/text';
import { commit } from '@/services/commit';
import { addCatalogItem, addItem, changeItem, getItem } from '@/services/items/item.service';
import { listMembers } from '@/services/lists/list.service';
import type { AppRuntime } from '@/types/app.types';
import type { CatalogEntry, Item } from '@/types/item.types';

export interface StepDraft {
  /** A catalog entry becomes an item when the routine is saved. */
  source: Item | CatalogEntry;
  memberId: string | null;
}

/** A routine as its builder holds it. A new one has no id. */
export interface RoutineDraft extends Pick<Item, 'name' | 'icon' | 'groupId'> {
  routineId: string | null;
  steps: StepDraft[];
}

export function newRoutineDraft(name: string): RoutineDraft {
  return {
    routineId: null,
    name: tidy(name),
    icon: ITEM_KINDS.routine.icon,
    groupId: null,
    steps: [],
  };
}

export function getRoutineDraft(app: AppRuntime, routineId: string): RoutineDraft {
  const { name, icon, groupId } = getItem(app, routineId);
  const steps = membersOf(app, routineId).map(({ itemId, memberId }) => ({
    source: getItem(app, itemId),
    memberId,
  }));
  return { routineId, name, icon, groupId, steps };
}

/** A list starts on its first member. */
export function newStepDraft(app: AppRuntime, source: StepDraft['source']): StepDraft {
  const [member] = source.kind === 'list' ? listMembers(app, source.id) : [];
  return { source, memberId: member?.id ?? null };
}

/** Takes the user's own item wherever they have one of that name. */
export function starterSteps(app: AppRuntime, starter: RoutineStarter): StepDraft[] {
  const sources = [...selectItems(app.db), ...CATALOG];
  return starter.stepNames
    .flatMap((name) => findByName(sources, name) ?? [])
    .filter((source) => source.kind !== 'routine')
    .map((source) => newStepDraft(app, source));
}

export function saveRoutineDraft(
  app: AppRuntime,
  { routineId, steps, ...fields }: RoutineDraft,
): string {
  checkSteps(steps);
  const before = routineId ? membersOf(app, routineId) : [];
  const joinedAt = before.length > 0 ? app.now() : null;

  return commit(app, () => {
    if (routineId) changeItem(app, routineId, fields);
    const id = routineId ?? addItem(app, { kind: 'routine', ...fields }).id;

    const members = steps.map(({ source, memberId }, sortOrder) => {
      const itemId = 'id' in source ? source.id : addCatalogItem(app, source).id;
      const { addedAt } = before.find((member) => member.itemId === itemId) ?? {
        addedAt: joinedAt,
      };
      return { routineId: id, itemId, memberId, sortOrder, addedAt };
    });
    replaceRoutineMembers(app.db, id, members);
    return id;
  });
}

function membersOf(app: AppRuntime, routineId: string) {
  return selectRoutineMembers(app.db).filter((member) => member.routineId === routineId);
}

function checkSteps(steps: StepDraft[]): void {
  const sources = steps.map((step) => step.source);
  if (sources.some((source) => source.kind === 'routine')) {
    throw new Refusal('A routine can’t be a step of another.', 'steps');
  }
  const twin = sources.find((source, index) => findByName(sources.slice(0, index), source.name));
  if (twin) throw new Refusal(`“${twin.name}” is in the routine twice.`, 'steps');
}
