import { strToU8 } from 'fflate';
import { selectOwnNames } from '@/db/name.queries';
import { describeCause } from '@/lib/errors/cause';
import { Refusal } from '@/lib/errors/refusal';
import type { AppRuntime } from '@/types/app.types';

const KEY = 'errorLog';
const MAX_ENTRIES = 30;

/** Without a database when it could not be opened. */
type Reporter = Pick<AppRuntime, 'device'> & Partial<Pick<AppRuntime, 'db'>>;

/** Oldest first. It is kept outside the database, which may be what has failed. */
export function listErrors({ device }: Reporter): string[] {
  return JSON.parse(device.preferences.getItem(KEY) ?? '[]') as string[];
}

/** `what` says in our own words what failed. */
export function recordError(app: Reporter, what: string, error: unknown): void {
  const when = new Date(app.device.now()).toISOString();
  const entry = `${when} ${what}\n${describeCause(error, readOwnNames(app))}`;
  try {
    const entries = [...listErrors(app), entry].slice(-MAX_ENTRIES);
    app.device.preferences.setItem(KEY, JSON.stringify(entries));
  } catch {
    // On a full disk the entry is lost, and the caller still has to tell the user.
  }
}

function readOwnNames({ db }: Reporter): string[] {
  try {
    return db ? selectOwnNames(db) : [];
  } catch {
    return [];
  }
}

export async function shareErrorLog(app: Reporter): Promise<void> {
  if (listErrors(app).length === 0) throw new Refusal('The error log is empty.');
  const { files, platform } = app.device;
  const path = 'cache/awhile-errors.txt';
  files.remove(path);
  files.append(path, strToU8([`Awhile on ${platform}`, ...listErrors(app)].join('\n\n')));
  await files.share(path, 'text/plain');
}
