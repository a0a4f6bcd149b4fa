import { format } from 'date-fns/format';
import { describeDetails } from '@/lib/logs/logText';
import { joinParts, tidy } from '@/lib/text/text';
import { dayOf } from '@/lib/time/day';
import { formatInterval } from '@/lib/time/interval';
import { timeOfDayAt } from '@/lib/time/timeOfDay';
import type { Item } from '@/types/item.types';
import type { JourneyEntry } from '@/types/journey.types';
import type { LogEntry } from '@/types/log.types';

// The AI export: Markdown that explains itself, with no photos or coordinates. Names and notes are
// quoted, so that none can pass for a heading or an instruction.

const quoted = (text: string) => JSON.stringify(tidy(text));

export function toMarkdownHead(items: Item[], days: number | null, now: number): string {
  return [
    '# Awhile log',
    '',
    `One person’s own record of everyday events, ${days === null ? 'from the start' : `for the last ${days} days`}.`,
    `It was exported on ${format(now, 'yyyy-MM-dd HH:mm (xxx)')}. Times are local, and the newest come first.`,
    'A line is one event: time, item, details, then any note. Text in quotes is the person’s own.',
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
      `- ${joinParts([format(at, 'yyyy-MM-dd HH:mm'), `severity ${severity}/10`, note && quoted(note)])}`,
  );
  return `\n\n## Journey ${quoted(title)}\n${lines.reverse().join('\n')}`;
}

/** `above` is the last entry of the page before, so that a day gets one heading. */
export function toMarkdownLines(entries: LogEntry[], above: LogEntry | undefined): string {
  const lines = entries.map((entry, index) => {
    const previous = entries[index - 1] ?? above;
    const isNewDay = !previous || dayOf(previous.at, 0) !== dayOf(entry.at, 0);
    const heading = isNewDay ? `\n\n## ${format(entry.at, 'yyyy-MM-dd EEE')}` : '';
    const parts = [
      quoted(entry.itemName),
      describeDetails(entry),
      entry.early && 'early',
      entry.note && quoted(entry.note),
    ];
    return `${heading}\n- ${timeOfDayAt(entry.at)} ${joinParts(parts)}`;
  });
  return lines.join('');
}
