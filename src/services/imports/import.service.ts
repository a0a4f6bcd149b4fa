import { inLongTransaction, inSavepoint } from '@/db/transactions';
import { nameBackup } from '@/lib/backups/backupNames';
import { sum } from '@/lib/collections';
import { causeOfRefusal } from '@/lib/errors/refusal';
import { restoreBackup } from '@/services/backups/restore.service';
import {
  pruneAfter,
  storeBackup,
  type StoredBackup,
} from '@/services/backups/storedBackups.service';
import { runTransfer } from '@/services/backups/transfer.service';
import { markChanged } from '@/services/commit';
import { countFreeSlots, requirePro } from '@/services/pro/plan.service';
import type { AppRuntime } from '@/types/app.types';
import type { ImportProblem } from '@/types/import.types';
import { createItem, saveImportedLog } from './importedLog.service';
import { type PlannedItem, takesSlot } from './importPlan.service';

export interface ImportResult {
  added: number;
  /** The rows that the rules for a log refused, such as an overlap. */
  refused: ImportProblem[];
  /** Restoring it undoes the import. */
  safetyCopy: StoredBackup;
}

/** Keeps a safety copy, then adds the items' logs in one transaction, each as a tap would. */
export function runImport(app: AppRuntime, items: PlannedItem[]): Promise<ImportResult> {
  if (items.filter(takesSlot).length > countFreeSlots(app)) requirePro(app, 'slots');
  const total = sum(items.map(({ logs }) => logs.length));

  return runTransfer(app, 'import', async (stage) => {
    const copy = nameBackup('safety', app.now());
    const counts = await storeBackup(app, copy, stage('Keeping a safety copy'));
    await pruneAfter(app, copy);
    const result: ImportResult = {
      added: 0,
      refused: [],
      safetyCopy: { ...copy, counts, location: 'safety' },
    };
    const progress = stage('Adding the logs');

    await inLongTransaction(app.db, async () => {
      for (const planned of items) {
        const item = planned.existing ?? createItem(app, planned);
        for (const log of [...planned.logs].sort((a, b) => a.at - b.at)) {
          const cause = causeOfRefusal(() =>
            inSavepoint(app.db, () => saveImportedLog(app, item, log)),
          );
          if (cause === null) result.added++;
          else result.refused.push({ row: log.row, file: log.file, cause });
          await progress((result.added + result.refused.length) / total);
        }
      }
    }).finally(() => markChanged(app));
    return result;
  });
}

export async function undoImport(app: AppRuntime, { safetyCopy }: ImportResult): Promise<void> {
  await restoreBackup(app, safetyCopy, async () => true);
}
