import { createContext, use } from 'react';
import type { ProFeature } from '@/lib/pro/features';
import type { ReminderTarget } from '@/services/reminders/reminder.service';

/** The sheets that any screen can open, each with the ids that it is about. */
export interface SheetParams {
  Paywall: { feature?: ProFeature };
  Pick: { listId: string };
  Mix: { listId: string };
  Page: { bookId: string; routineId?: string };
  Finished: { bookId: string };
  Steps: { routineId: string };
  Sharing: { routineId: string };
  StepMember: { routineId: string; itemId: string };
  Run: { routineId: string; logIds: string[] };
  Earlier: { logIds: string[]; moves: 'at' | 'endAt' };
  Ask: { logId: string };
  Where: { logIds: string[] };
  Reminder: ReminderTarget;
  Later: { reminderId: string };
  GroupLog: { reminderId: string };
}

/** Resolves when the sheet has closed. */
export type OpenSheet = <Name extends keyof SheetParams>(
  name: Name,
  params: SheetParams[Name],
) => Promise<void>;

export const OpenSheetContext = createContext<OpenSheet | null>(null);

export function useOpenSheet(): OpenSheet {
  const openSheet = use(OpenSheetContext);
  if (!openSheet) throw new Error('useOpenSheet needs AppSheets above it.');
  return openSheet;
}
