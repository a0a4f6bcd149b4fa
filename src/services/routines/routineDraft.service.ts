import { selectItems } from '@/db/item.queries';
import { selectRoutineMembers } from '@/db/routine.queries';
import { Refusal } from '@/lib/errors/refusal';
import { CATALOG } from '@/lib/items/catalog';
import type { RoutineStarter } from '@/lib/items/catalogPicks';
import { ITEM_KINDS } from '@/lib/items/itemKinds';
import { usesSlot } from '@/lib/pro/slots';
import { decimalToText, parseDecimal } from '@/lib/text/numbers';
import { findByName, nameKey, tidy } from '@/lib/text/text';
import { commit } from '@/services/commit';
import { findGroup, groupIdOf } from '@/services/groups/group.service';
import { addCatalogItem, addItem, changeItem, getItem } from '@/services/items/item.service';
import { listMembers } from '@/services/lists/list.service';
import type { AppRuntime } from '@/types/app.types';
import type { CatalogEntry, GroupLook, Item, ListMember } from '@/types/item.types';
import { setSteps, type StepSettings } from './lineup.service';

/** An entry of the catalog becomes an item when the routine is saved. */
export type StepDraft =
  | { source: 'own'; item: Item; memberId: string | null; amount: string }
  | { source: 'catalog'; item: CatalogEntry; memberId: null; amount: string };

/** A routine as its builder holds it. A new one has no id. */
export interface RoutineDraft extends Pick<Item, 'name' | 'icon'> {
  group: GroupLook | null;
  routineId: string | null;
  steps: StepDraft[];
}

export function newRoutineDraft(name: string): RoutineDraft {
  return {
    routineId: null,
    name: tidy(name),
    icon: ITEM_KINDS.routine.icon,
    group: null,
    steps: [],
  };
}

export function getRoutineDraft(app: AppRuntime, routineId: string): RoutineDraft {
  const { name, icon, groupId } = getItem(app, routineId);
  const steps = selectRoutineMembers(app.db, routineId).map(
    ({ itemId, memberId, amount }): StepDraft => {
      const item = getItem(app, itemId);
      return { source: 'own', item, memberId, amount: decimalToText(amount ?? item.usualAmount) };
    },
  );
  return { routineId, name, icon, group: findGroup(app, groupId), steps };
}

/** A list starts on its first member, unless another is given. */
export function ownStep(
  app: AppRuntime,
  item: Item,
  member: ListMember | undefined = listMembers(app, item.id)[0],
): StepDraft {
  return {
    source: 'own',
    item,
    memberId: member?.id ?? null,
    amount: decimalToText(item.usualAmount),
  };
}

export function catalogStep(item: CatalogEntry): StepDraft {
  return { source: 'catalog', item, memberId: null, amount: '' };
}

/** Tells steps apart, since a book and an item can have the same name. */
export const stepKey = ({ source, item }: StepDraft) =>
  source === 'own' ? item.id : nameKey(item.name);

export function listStepMembers(app: AppRuntime, { source, item }: StepDraft): ListMember[] {
  return source === 'own' ? listMembers(app, item.id) : [];
}

/** Takes the user's own item wherever they have one of that name. */
export function starterSteps(app: AppRuntime, starter: RoutineStarter): StepDraft[] {
  const items = selectItems(app.db).filter(({ kind }) => usesSlot(kind));
  return starter.stepNames.flatMap((name) => {
    const own = findByName(items, name);
    if (own) return [ownStep(app, own)];
    return CATALOG.filter((entry) => entry.name === name).map(catalogStep);
  });
}

export function saveRoutineDraft(
  app: AppRuntime,
  { routineId, steps, group, ...look }: RoutineDraft,
): string {
  checkSteps(steps);
  return commit(app, () => {
    const fields = { ...look, groupId: groupIdOf(app, group) };
    if (routineId) changeItem(app, routineId, fields);
    const id = routineId ?? addItem(app, { kind: 'routine', ...fields }).id;

    setSteps(
      app,
      id,
      steps.map((step) => toStepSettings(app, step)),
    );
    return id;
  });
}

/** A step that has the usual amount goes on following it. */
function toStepSettings(app: AppRuntime, step: StepDraft): StepSettings {
  const item = step.source === 'own' ? step.item : addCatalogItem(app, step.item);
  const amount = parseDecimal(step.amount, 'steps');
  return {
    itemId: item.id,
    memberId: step.memberId,
    amount: amount === item.usualAmount ? null : amount,
  };
}

function checkSteps(steps: StepDraft[]): void {
  if (steps.some(({ item }) => item.kind === 'routine')) {
    throw new Refusal('A routine can’t be a step of another.', 'steps');
  }
  const keys = steps.map(stepKey);
  const twin = steps.find((step, index) => keys.indexOf(stepKey(step)) < index);
  if (twin) throw new Refusal(`“${twin.item.name}” is in the routine twice.`, 'steps');
}
