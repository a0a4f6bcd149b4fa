import { insertMember, selectMembers, updateMember } from '@/db/list.queries';
import { Refusal } from '@/lib/errors/refusal';
import { suggestIcon } from '@/lib/items/catalogPicks';
import { FREE_LIST_MEMBERS } from '@/lib/pro/slots';
import { parseDecimal } from '@/lib/text/numbers';
import { findByName, nameKey, parseName, tidy } from '@/lib/text/text';
import { latestTrueTime } from '@/lib/time/lived';
import { commit } from '@/services/commit';
import { getItem } from '@/services/items/item.service';
import { logItem } from '@/services/logs/logging.service';
import { requirePro } from '@/services/pro/plan.service';
import type { AppRuntime } from '@/types/app.types';
import type { ListMember, MemberActivity } from '@/types/item.types';
import type { Log, MixPart } from '@/types/log.types';

/** A member as a form holds it. A new one has no id. */
export interface MemberDraft {
  memberId: string | null;
  name: string;
}

/** The amount typed for each member, by the member's id. */
export type MixDraft = Record<string, string>;

/** Removed members are left out, unless `alsoIds` names them. */
export function listMembers(
  app: AppRuntime,
  listId: string,
  alsoIds: string[] = [],
): MemberActivity[] {
  return selectMembers(app.db, listId, latestTrueTime(app.now())).filter(
    ({ id, removed }) => !removed || alsoIds.includes(id),
  );
}

export function listMemberDrafts(app: AppRuntime, listId: string): MemberDraft[] {
  return listMembers(app, listId).map(({ id, name }) => ({ memberId: id, name }));
}

/** The present names of the members that have logs, and that the drafts would rename. */
export function listRenamedMembers(
  app: AppRuntime,
  listId: string | null,
  drafts: MemberDraft[],
): string[] {
  const isRenamed = (member: ListMember) =>
    drafts.some(
      ({ memberId, name }) => memberId === member.id && ![member.name, ''].includes(tidy(name)),
    );
  const members = listId === null ? [] : listMembers(app, listId);
  return members
    .filter((member) => member.lastAt !== null && isRenamed(member))
    .map(({ name }) => name);
}

/** Makes the drafts the list's members. One that is added again by name gets its history back. */
export function setMembers(app: AppRuntime, listId: string, drafts: MemberDraft[]): void {
  const wanted = parseMembers(drafts);
  const known = selectMembers(app.db, listId);
  const dropped = known.filter(({ id }) => !wanted.some(({ memberId }) => memberId === id));
  wanted.forEach((member) => checkRename(member, known, dropped));
  const isAdding = wanted.some(({ memberId }) => memberId === null);
  if (isAdding && wanted.length > FREE_LIST_MEMBERS) requirePro(app, 'listMembers');

  commit(app, () => {
    dropped.forEach(({ id }) => updateMember(app.db, id, { removed: true }));
    wanted.forEach(({ memberId, name }, sortOrder) => {
      const icon = suggestIcon(name) ?? getItem(app, listId).icon;
      const member = { listId, name, icon, sortOrder, removed: false };
      const id = memberId ?? findByName(dropped, name)?.id;
      if (id) updateMember(app.db, id, member);
      else insertMember(app.db, { id: app.device.newId(), ...member });
    });
  });
}

/** A member that has left the list still names its logs, so no other can take its name. */
function checkRename(
  { memberId, name }: MemberDraft,
  known: ListMember[],
  dropped: MemberActivity[],
): void {
  const saved = known.find(({ id }) => id === memberId);
  const isRenamed = saved !== undefined && nameKey(saved.name) !== nameKey(name);
  const twin = isRenamed && findByName(dropped, name);
  if (twin) {
    throw new Refusal(
      `“${twin.name}” has been in this list. Add it as a new member to get it back.`,
      'members',
    );
  }
}

function parseMembers(drafts: MemberDraft[]): MemberDraft[] {
  const members = drafts
    .filter(({ name }) => name.trim() !== '')
    .map(({ memberId, name }) => ({ memberId, name: parseName(name, 'members') }));
  if (members.length === 0) throw new Refusal('Add at least one member.', 'members');

  const twin = members.find((member) => findByName(members, member.name) !== member);
  if (twin) throw new Refusal(`“${twin.name}” is in the list twice.`, 'members');
  return members;
}

export function parseMix(draft: MixDraft): MixPart[] {
  const parts = Object.entries(draft)
    .map(([memberId, text]) => ({ memberId, amount: parseDecimal(text, 'mix') ?? 0 }))
    .filter(({ amount }) => amount > 0);
  if (parts.length === 0) throw new Refusal('Give at least one member an amount.', 'mix');
  return parts;
}

export function logMix(app: AppRuntime, listId: string, draft: MixDraft): Log {
  return logItem(app, listId, { mix: parseMix(draft) });
}
