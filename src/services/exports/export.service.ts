import { format } from 'date-fns/format';
import { strToU8 } from 'fflate';
import { countLogsPerRange } from '@/db/activity.queries';
import { selectItems } from '@/db/item.queries';
import { selectJourneyEntries } from '@/db/journey.queries';
import { toMarkdownHead, toMarkdownJourney, toMarkdownLines } from '@/lib/exports/aiExport';
import { CSV_HEADER, toCsvRows } from '@/lib/exports/csvExport';
import { ALL_TIME } from '@/lib/time/day';
import { toLocal } from '@/lib/time/lived';
import { requireRecords, writeBackup } from '@/services/backups/backupWriter.service';
import { runTransfer } from '@/services/backups/transfer.service';
import { listJourneys } from '@/services/journeys/journey.service';
import { requirePro } from '@/services/pro/plan.service';
import { currentDay, rangeOfDay } from '@/services/time/day.service';
import { listEntries } from '@/services/timeline/timeline.service';
import type { AppRuntime } from '@/types/app.types';
import type { Progress } from '@/types/backup.types';
import type { FilePath } from '@/types/files.types';
import type { LogEntry } from '@/types/log.types';
import type { TimeRange } from '@/types/time.types';

const PAGE_ROWS = 200;
const MIME_TYPES = { zip: 'application/zip', csv: 'text/csv', md: 'text/markdown' };

/** On iOS, backups go with the app unless they have a folder, so there it is free. */
export const isBackupExportFree = (app: AppRuntime) => app.device.platform === 'ios';

export async function exportBackup(app: AppRuntime): Promise<void> {
  if (!isBackupExportFree(app)) requirePro(app, 'exports');
  requireRecords(app);
  const isShared = await writeAndShare(app, 'zip', (path, progress) =>
    writeBackup(app, path, progress),
  );
  if (isShared) app.settings.setState({ lastExportAt: app.now() });
}

export function exportCsv(app: AppRuntime): Promise<void> {
  return exportLogs(app, {
    extension: 'csv',
    range: ALL_TIME,
    head: CSV_HEADER,
    toText: toCsvRows,
  });
}

/** The last `days` days including today, or everything for null. */
export function exportForAi(app: AppRuntime, days: number | null): Promise<void> {
  const from = days === null ? ALL_TIME.from : rangeOfDay(app, currentDay(app) - days + 1).from;
  const journeys = listJourneys(app).map(({ id, title }) =>
    toMarkdownJourney(
      title,
      selectJourneyEntries(app.db, id).filter(({ at }) => toLocal(at) >= from),
    ),
  );
  const head = toMarkdownHead(selectItems(app.db), days, app.now()) + journeys.join('');
  return exportLogs(app, {
    extension: 'md',
    range: { ...ALL_TIME, from },
    head,
    toText: toMarkdownLines,
  });
}

interface LogExport {
  extension: 'csv' | 'md';
  range: TimeRange;
  head: string;
  toText: (page: LogEntry[], above: LogEntry | undefined) => string;
}

async function exportLogs(
  app: AppRuntime,
  { extension, range, head, toText }: LogExport,
): Promise<void> {
  requirePro(app, 'exports');

  await writeAndShare(app, extension, async (path, progress) => {
    const write = (text: string) => app.device.files.append(path, strToU8(text));
    const [total = 0] = countLogsPerRange(app.db, [range]);
    let above: LogEntry | undefined;

    write(head);
    for (let done = 0; ; done += PAGE_ROWS) {
      const page = listEntries(app, { range }, PAGE_ROWS, above);
      if (page.length === 0) return;
      write(toText(page, above));
      above = page.at(-1);
      await progress(done / total);
    }
  });
}

async function writeAndShare(
  app: AppRuntime,
  extension: keyof typeof MIME_TYPES,
  write: (path: FilePath, progress: Progress) => Promise<unknown>,
): Promise<boolean> {
  const { files } = app.device;
  const name = `awhile-export-${format(app.now(), 'yyyy-MM-dd')}.${extension}`;

  // The app that it is shared with may read it much later, so it stays until the next export.
  await runTransfer(app, 'export', async (stage) => {
    files.list('exports').forEach((old) => files.remove(`exports/${old}`));
    await write(`scratch/${name}`, stage('Exporting'));
    await files.move(`scratch/${name}`, `exports/${name}`);
  });
  return files.share(`exports/${name}`, MIME_TYPES[extension]);
}
