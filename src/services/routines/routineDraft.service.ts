import { selectItems } from '@/db/item.queries';
import { replaceRoutineMembers, selectRoutineMembers } from '@/db/routine.queries';
import { Refusal } from '@/lib/errors/refusal';
import { CATALOG } from '@/lib/items/catalog';
import type { RoutineStarter } from '@/lib/items/catalogPicks';
import { ITEM_KINDS } from '@/lib/items/itemKinds';
import { findByName, tidy } from '@/lib/text/text';
import { commit } from '@/services/commit';
import { addCatalogItem, addItem, changeItem, getItem } from '@/services/items/item.service';
import { listMembers } from '@/services/lists/list.service';
import type { AppRuntime } from '@/types/app.types';
import type { CatalogEntry, Item, ListMember } from '@/types/item.types';

/** An entry of the catalog becomes an item when the routine is saved. */
export type StepDraft =
  | { source: 'own'; item: Item; memberId: string | null }
  | { source: 'catalog'; item: CatalogEntry; memberId: null };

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
  const steps = membersOf(app, routineId).map(({ itemId, memberId }): StepDraft => ({
    source: 'own',
    item: getItem(app, itemId),
    memberId,
  }));
  return { routineId, name, icon, groupId, steps };
}

/** A list starts on its first member, unless another is given. */
export function ownStep(
  app: AppRuntime,
  item: Item,
  member: ListMember | undefined = listMembers(app, item.id)[0],
): StepDraft {
  return { source: 'own', item, memberId: member?.id ?? null };
}

export function catalogStep(item: CatalogEntry): StepDraft {
  return { source: 'catalog', item, memberId: null };
}

export function listStepMembers(app: AppRuntime, { source, item }: StepDraft): ListMember[] {
  return source === 'own' ? listMembers(app, item.id) : [];
}

/** Takes the user's own item wherever they have one of that name. */
export function starterSteps(app: AppRuntime, starter: RoutineStarter): StepDraft[] {
  const items = selectItems(app.db);
  return starter.stepNames.flatMap((name) => {
    const own = findByName(items, name);
    if (own) return own.kind === 'routine' ? [] : [ownStep(app, own)];
    return CATALOG.filter((entry) => entry.name === name).map(catalogStep);
  });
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

    const members = steps.map(({ source, item, memberId }, sortOrder) => {
      const itemId = source === 'own' ? item.id : addCatalogItem(app, item).id;
      const kept = before.find((member) => member.itemId === itemId);
      const addedAt = kept ? kept.addedAt : joinedAt;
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
  const items = steps.map((step) => step.item);
  if (items.some((item) => item.kind === 'routine')) {
    throw new Refusal('A routine can’t be a step of another.', 'steps');
  }
  const twin = items.find((item, index) => findByName(items.slice(0, index), item.name));
  if (twin) throw new Refusal(`“${twin.name}” is in the routine twice.`, 'steps');
}
