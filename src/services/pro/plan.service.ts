import { selectItems } from '@/db/item.queries';
import { ProRequired } from '@/lib/errors/refusal';
import type { ProFeature } from '@/lib/pro/features';
import { FREE_SLOTS, usesSlot } from '@/lib/pro/slots';
import type { AppRuntime } from '@/types/app.types';
import type { ItemKind } from '@/types/item.types';

export function isPro(app: AppRuntime): boolean {
  return app.settings.getState().isPro;
}

export function isFastLogOn(app: AppRuntime): boolean {
  return isPro(app) && app.settings.getState().superFastLog;
}

export function requirePro(app: AppRuntime, feature: ProFeature): void {
  if (!isPro(app)) throw new ProRequired(feature);
}

/** Hidden items keep their slot. */
export function countUsedSlots(app: AppRuntime): number {
  return selectItems(app.db).filter((item) => usesSlot(item.kind)).length;
}

export function countFreeSlots(app: AppRuntime): number {
  return isPro(app) ? Infinity : Math.max(0, FREE_SLOTS - countUsedSlots(app));
}

export function requireRoomFor(app: AppRuntime, kind: ItemKind): void {
  if (usesSlot(kind) && countFreeSlots(app) === 0) requirePro(app, 'slots');
}
