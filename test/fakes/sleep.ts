import type { SleepSession, SleepSource } from '@/types/sleep.types';

export function createFakeSleep(sessions: SleepSession[] = []) {
  const source: SleepSource & { sessions: SleepSession[]; isAllowed: boolean } = {
    sessions,
    isAllowed: true,
    connect: async () => void (source.isAllowed = true),
    readSessions: async ({ from, to }) =>
      source.isAllowed
        ? source.sessions.filter(({ start, end }) => end > from && start < to)
        : 'noPermission',
  };
  return source;
}
