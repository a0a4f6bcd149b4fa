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

/** A file that cannot be restored, through its own fault. */
export class UnreadableBackup extends Refusal {
  readonly reason: string;

  constructor(reason = 'It is damaged.') {
    super("This backup can't be read");
    this.reason = reason;
  }
}

export const NOT_OURS = 'It isn’t an Awhile backup.';
