export interface FakeClock {
  now(): number;
  set(at: number): void;
}

export function createFakeClock(start: number): FakeClock {
  let current = start;
  return { now: () => current, set: (at) => void (current = at) };
}
