import type { TimeRange } from './time.types';

export interface SleepSession {
  start: number;
  end: number;
}

export type SleepObstacle = 'noPermission' | 'unavailable';

export interface SleepSource {
  /** Asks to read sleep. Where the system will not ask again, opens the place to allow it. */
  connect(): Promise<void>;
  readSessions(range: TimeRange): Promise<SleepSession[] | SleepObstacle>;
}
