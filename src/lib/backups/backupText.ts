import { countOf } from '@/lib/text/text';
import type { BackupCounts } from '@/types/backup.types';

export function describeCounts({ items, logs, photos }: BackupCounts): string {
  return `${countOf(items, 'item')}, ${countOf(logs, 'log')} and ${countOf(photos, 'photo')}`;
}

export function describePhotosLeftOut(count: number): string {
  return `${countOf(count, 'damaged photo was', 'damaged photos were')} left out`;
}
