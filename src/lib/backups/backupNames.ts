import { format } from 'date-fns/format';

export type BackupKind = 'daily' | 'manual' | 'safety';

export interface NamedBackup {
  name: string;
  kind: BackupKind;
  at: number;
}

const KEPT: Record<BackupKind, number> = { daily: 7, manual: 3, safety: 3 };
const NAME = /^awhile-(\d{4}-\d\d-\d\d)-(\d\d)(\d\d)(\d\d)(?:-(manual|safety))?\.zip$/;

/** The time is in the name, so that it cannot collide with a file that an earlier install left. */
export const timedName = (at: number) => `awhile-${format(at, 'yyyy-MM-dd-HHmmss')}`;

export function nameBackup(kind: BackupKind, at: number): NamedBackup {
  const suffix = kind === 'daily' ? '' : `-${kind}`;
  return { kind, at, name: `${timedName(at)}${suffix}.zip` };
}

/** Null for a file that is not one of our backups. */
export function parseBackupName(name: string): NamedBackup | null {
  const match = NAME.exec(name);
  if (!match) return null;
  const [, date, hours, minutes, seconds, kind = 'daily'] = match;
  const at = new Date(`${date}T${hours}:${minutes}:${seconds}`).getTime();
  return { name, kind: kind as BackupKind, at };
}

/** The one just written always stays, even when a wrong clock has made the others look newer. */
export function outdatedBy<T extends NamedBackup>(written: NamedBackup, backups: T[]): T[] {
  return backups
    .filter(({ name, kind }) => kind === written.kind && name !== written.name)
    .sort((a, b) => b.at - a.at)
    .slice(KEPT[written.kind] - 1);
}
