import { format } from 'date-fns/format';
import { describeDetails, describeMark } from '@/lib/logs/logText';
import { joinParts, tidy } from '@/lib/text/text';
import { formatClock } from '@/lib/time/dateText';
import { dateOf } from '@/lib/time/day';
import { formatInterval } from '@/lib/time/interval';
import { livedDay } from '@/lib/time/lived';
import type { Item } from '@/types/item.types';
import type { JourneyEntry } from '@/types/journey.types';
import type { LogEntry } from '@/types/log.types';

// The AI export: Markdown that explains itself, with no photos or coordinates. Names are quoted and
// each line of a note starts with a bar, so that none can pass for a heading or an instruction.

const quoted = (text: string) => `“${tidy(text)}”`;

const noteLines = (note: string | null) =>
  note === null ? '' : `\n${note}`.replace(/\r\n|[\n\r\u2028\u2029]/g, '\n  | ');

function describeQuoted(entry: LogEntry): string {
  const { memberName, placeName, mix } = entry;
  if (memberName === null && placeName === null && mix.length === 0) return describeDetails(entry);
  return describeDetails({
    ...entry,
    memberName: memberName && quoted(memberName),
    placeName: placeName && quoted(placeName),
    mix: mix.map((part) => ({ ...part, name: quoted(part.name) })),
  });
}

export function toMarkdownHead(items: Item[], days: number | null, now: number): string {
  return [
    '# Awhile log',
    '',
    `One person’s own record of everyday events, ${days === null ? 'from the start' : `for the last ${days} days`}.`,
    `It was exported on ${format(now, 'yyyy-MM-dd HH:mm (xxx)')}. Times are local to where each event happened, and the newest come first.`,
    'A line is one event: time, item, and details, with any note below it after “|”. Notes and text in quotes are the person’s own.',
    '“n/10” is a rating, and “early” means sooner than the item’s cooldown. A day with no line may be a day with nothing logged.',
    '',
    '## Items',
    ...items.filter(({ kind }) => kind !== 'routine').map(describeSettings),
  ].join('\n');
}

function describeSettings({ name, kind, goalPerDay, cooldownMin }: Item): string {
  const goal = goalPerDay !== null && `goal ${goalPerDay} a day`;
  const cooldown = cooldownMin !== null && `cooldown ${formatInterval(cooldownMin)}`;
  return `- ${joinParts([quoted(name), kind !== 'item' && kind, goal, cooldown])}`;
}

export function toMarkdownJourney(title: string, entries: JourneyEntry[]): string {
  if (entries.length === 0) return '';
  const lines = entries.map(
    ({ at, severity, note }) =>
      `- ${joinParts([format(at, 'yyyy-MM-dd HH:mm'), `severity ${severity}/10`])}${noteLines(note)}`,
  );
  return `\n\n## Journey ${quoted(title)}\n${lines.reverse().join('\n')}`;
}

/** `above` is the last entry of the page before, so that a day gets one heading. */
export function toMarkdownLines(entries: LogEntry[], above: LogEntry | undefined): string {
  const lines = entries.map((entry, index) => {
    const previous = entries[index - 1] ?? above;
    const day = livedDay(entry.localAt, 0);
    const isNewDay = !previous || livedDay(previous.localAt, 0) !== day;
    const heading = isNewDay ? `\n\n## ${format(dateOf(day), 'yyyy-MM-dd EEE')}` : '';
    const parts = [quoted(entry.itemName), describeQuoted(entry), describeMark(entry)];
    return `${heading}\n- ${formatClock(entry.at, true, entry.offsetMin)} ${tidy(joinParts(parts))}${noteLines(entry.note)}`;
  });
  return lines.join('');
}
