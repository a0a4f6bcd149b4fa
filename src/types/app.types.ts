import type { StoreApi } from 'zustand/vanilla';
import type { Transfer } from './backup.types';
import type { Database } from './database.types';
import type { Device } from './device.types';
import type { ScreenRequest } from './reminder.types';
import type { ReminderBlock } from './scheduler.types';
import type { Settings } from './settings.types';
import type { SleepObstacle, SleepSession } from './sleep.types';
import type { CalendarStyle } from './time.types';

/** What is brought up to date after every change. */
export type FollowUp = 'reminders' | 'widgets' | 'photos';

/** What the phone last reported, and what is under way. */
export interface Status extends CalendarStyle {
  reminderBlock: ReminderBlock | null;
  /** Set when the system may have lost alerts, until they have all been scheduled afresh. */
  areAlertsInDoubt: boolean;
  lastSleep: SleepSession | null;
  sleepObstacle: SleepObstacle | null;
  failedFollowUps: FollowUp[];
  /** Why the database could not be opened. An empty one in memory then stands in for it. */
  openFailure: string | null;
  /** Set while the user is offered a way back from a database that opens, but is damaged. */
  isRecoveryOffered: boolean;
  /** While this is set, the app shows nothing. It is when the app was left, or 0 once it has to ask. */
  coveredSince: number | null;
  transfer: Transfer | null;
  /** Waits here until the screens are up. */
  screenRequest: ScreenRequest | null;
}

/** The running app. Every service takes it as its first argument. */
export interface AppRuntime {
  device: Device;
  db: Database;
  now(): number;
  zoneAtStart: string | null;
  settings: StoreApi<Settings>;
  status: StoreApi<Status>;
  /** Goes up whenever something that was read may be out of date. */
  revision: StoreApi<number>;
  /** The time that screens show. It moves each minute and with each change. */
  clock: StoreApi<number>;
  /** Starts a run of the follow-ups, after any that is under way. */
  requestFollowUps(): void;
  /** Resolves when the follow-ups have caught up with every change so far. */
  settled(): Promise<void>;
}
