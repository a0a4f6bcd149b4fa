export interface Point {
  at: number;
  value: number;
}

/** Places times between two edges, true to time, so that the given ones fill the space. */
export function scaleByTime(marks: { at: number }[], left: number, right: number) {
  const times = marks.map(({ at }) => at);
  const first = Math.min(...times);
  const span = Math.max(...times) - first || 1;
  return ({ at }: { at: number }) => left + ((at - first) / span) * (right - left);
}

/** At most this many, evenly chosen, with the first and the last among them. */
export function thinOut<T>(list: T[], count: number): T[] {
  if (list.length <= count) return list;
  const kept = new Set(
    Array.from({ length: count }, (_, index) =>
      Math.round((index * (list.length - 1)) / (count - 1)),
    ),
  );
  return list.filter((_, index) => kept.has(index));
}
