import { format } from 'date-fns/format';
import { Refusal } from '@/lib/errors/refusal';

// docs/backup-format.md describes all of this for readers outside the app.

export const MANIFEST_ENTRY = 'awhile.json';
export const pageEntry = (table: string, page: number) => `tables/${table}-${page}.json`;
export const photoEntry = (fileName: string) => `photos/${fileName}`;

/** The last two keep a backup within the plain zip format. */
const LIMITS = {
  dataBytes: { max: 200_000_000, text: '200 MB of logs' },
  photoBytes: { max: 50_000_000, text: '50 MB in one photo' },
  totalBytes: { max: 4_000_000_000, text: '4 GB' },
  photos: { max: 60_000, text: '60,000 photos' },
};

type Measure = keyof typeof LIMITS;

/** Writing and restoring both check, so no backup is written that could not be restored. */
export function checkLimits(measures: Partial<Record<Measure, number>>): void {
  for (const [measure, value] of Object.entries(measures)) {
    const { max, text } = LIMITS[measure as Measure];
    if (value > max) throw new Refusal(`A backup holds at most ${text}.`);
  }
}

const BACKUPS_KEPT = 7;
const DAILY_NAME = /^awhile-(\d{4}-\d\d-\d\d)-(\d\d)(\d\d)(\d\d)\.zip$/;

/** The time is in the name, so that it cannot collide with a file that an earlier install left. */
export const dailyName = (at: number) => `awhile-${format(at, 'yyyy-MM-dd-HHmmss')}.zip`;

/** Our own daily backups among a folder's files, newest first. */
export function dailiesAmong(names: string[]): { name: string; at: number }[] {
  return names
    .filter((name) => DAILY_NAME.test(name))
    .map((name) => ({ name, at: new Date(name.replace(DAILY_NAME, '$1T$2:$3:$4')).getTime() }))
    .sort((a, b) => b.at - a.at);
}

/** The one just written always stays, even when a wrong clock has made the others look newer. */
export function dailiesToPrune(names: string[], justWritten: string): string[] {
  const others = dailiesAmong(names.filter((name) => name !== justWritten));
  return others.slice(BACKUPS_KEPT - 1).map(({ name }) => name);
}
