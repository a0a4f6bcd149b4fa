import { millisecondsInDay } from 'date-fns/constants';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import type { SleepSession } from '@/types/sleep.types';

/** A shorter waking belongs to the night around it. */
const LONGEST_BREAK = minutesToMilliseconds(60);
const SHORTEST_NIGHT = hoursToMilliseconds(3);

/** After a day, a night has gone unrecorded, and the time awake would be wrong. */
export const staleFrom = (session: SleepSession) => session.end + millisecondsInDay;

export function recentSleep(session: SleepSession | null, now: number): SleepSession | null {
  return session && now < staleFrom(session) ? session : null;
}

/** Joins HealthKit's samples. Time in bed stands in only for a night without any time asleep. */
export function toSessions(asleep: SleepSession[], inBed: SleepSession[]): SleepSession[] {
  const slept = join(asleep);
  const overlapsSleep = (bed: SleepSession) =>
    slept.some(({ start, end }) => start <= bed.end && end >= bed.start);
  return [...slept, ...join(inBed).filter((bed) => !overlapsSleep(bed))];
}

function join(samples: SleepSession[]): SleepSession[] {
  const sessions: SleepSession[] = [];
  for (const sample of [...samples].sort((a, b) => a.start - b.start)) {
    const last = sessions.at(-1);
    if (last && sample.start - last.end <= LONGEST_BREAK) last.end = Math.max(last.end, sample.end);
    else sessions.push({ ...sample });
  }
  return sessions;
}

/** The latest sleep that has ended. A nap does not replace a night that is still recent. */
export function lastNight(sessions: SleepSession[], now: number): SleepSession | null {
  const ended = sessions.filter(({ end }) => end <= now).sort((a, b) => b.end - a.end);
  const night = ended.find(({ start, end }) => end - start >= SHORTEST_NIGHT);
  return recentSleep(night ?? null, now) ?? ended[0] ?? null;
}
