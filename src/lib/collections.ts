export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function average(values: number[]): number {
  return sum(values) / (values.length || 1);
}

/** The latest of some times, or null when none is known. */
export function latest(times: (number | null)[]): number | null {
  const known = times.filter((time) => time !== null);
  return known.length > 0 ? Math.max(...known) : null;
}

/** False for something that has never happened. */
export function isAtOrAfter(time: number | null, moment: number): boolean {
  return time !== null && time >= moment;
}

/** A copy with the element at `index` moved later, or earlier for a negative `places`. */
export function moveBy<T>(list: T[], index: number, places: number): T[] {
  const copy = [...list];
  copy.splice(Math.max(0, index + places), 0, ...copy.splice(index, 1));
  return copy;
}

export function chunk<T>(list: T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(list.length / size) }, (_, index) =>
    list.slice(index * size, (index + 1) * size),
  );
}

/** A copy with `value` removed if it was there, and added if not. */
export function toggle<T>(list: T[], value: T): T[] {
  return list.includes(value) ? list.filter((other) => other !== value) : [...list, value];
}

/** Sorts what was logged last to the front, and what was never logged to the back. */
export function byLatestLog(a: { lastAt: number | null }, b: { lastAt: number | null }): number {
  return (b.lastAt ?? 0) - (a.lastAt ?? 0);
}

export function groupBy<T, Key>(list: T[], keyOf: (element: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const element of list) {
    const key = keyOf(element);
    const group = groups.get(key);
    if (group) group.push(element);
    else groups.set(key, [element]);
  }
  return groups;
}
