import { unparse } from 'papaparse';
import { describeMix } from '@/lib/logs/logText';
import { formatIso } from '@/lib/time/dateText';
import { awayOffset, offsetAt } from '@/lib/time/lived';
import type { LogEntry } from '@/types/log.types';

type Cell = string | number | boolean | null;

/** At home, the clocks may have changed since the log's own time. */
const formatLater = (entry: LogEntry, at: number) =>
  formatIso(at, at === entry.at ? entry.offsetMin : (awayOffset(entry) ?? offsetAt(at)));

const COLUMNS: Record<string, (entry: LogEntry) => Cell> = {
  time: (entry) => formatIso(entry.at, entry.offsetMin),
  item: (entry) => entry.itemName,
  kind: (entry) => entry.kind,
  group: (entry) => entry.groupName,
  member: (entry) => entry.memberName,
  mix: ({ mix }) => describeMix({ mix, unit: null }),
  end: (entry) => (entry.endAt === null ? null : formatLater(entry, entry.endAt)),
  running: (entry) => entry.state === 'running',
  amount: (entry) => entry.amount,
  unit: (entry) => entry.unit ?? entry.pageUnit,
  scale: (entry) => entry.scale,
  page: (entry) => entry.page,
  read: (entry) => entry.readNumber,
  early: (entry) => entry.early,
  note: (entry) => entry.note,
  place: (entry) => entry.placeName,
  latitude: (entry) => entry.lat,
  longitude: (entry) => entry.lng,
  photos: (entry) => entry.photoCount,
  saved: (entry) => formatLater(entry, entry.createdAt),
  id: (entry) => entry.id,
  over_limit: (entry) => entry.overLimit,
};

/** The byte order mark is what makes Excel read the file as UTF-8. */
export const CSV_HEADER = `\uFEFF${Object.keys(COLUMNS).join(',')}`;

/** Papa Parse's own pattern lets through a formula that has a second line. */
const FORMULA_START = /^\s*[=+\-@]|^[\t\r]/;

export function toCsvRows(entries: LogEntry[]): string {
  const readers = Object.values(COLUMNS);
  const rows = entries.map((entry) => readers.map((read) => read(entry)));
  return `\r\n${unparse(rows, { escapeFormulae: FORMULA_START })}`;
}
