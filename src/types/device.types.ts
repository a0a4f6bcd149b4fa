import type { ComponentType } from 'react';
import type { BackupFolder } from './backup.types';
import type { Billing } from './billing.types';
import type { Databases } from './database.types';
import type { Files } from './files.types';
import type { PhoneLock } from './lock.types';
import type { Pictures } from './photo.types';
import type { AddressSearch, Locator, Network, WebPageProps } from './place.types';
import type { ReminderScheduler } from './scheduler.types';
import type { SleepSource } from './sleep.types';
import type { CalendarStyle } from './time.types';
import type { Widgets } from './widget.types';

export interface DatePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  uses24h: boolean;
  isDark: boolean;
  onPick: (value: Date) => void;
  /** Called when a picker that is a dialog has gone. An inline one stays until it is unmounted. */
  onClose: () => void;
}

/** Everything that cannot run off a phone. Each entry point builds one and hands it in. */
export interface Device extends Databases {
  platform: 'ios' | 'android';
  preferences: {
    getItem(key: string): string | null;
    setItem(key: string, value: string): void;
    removeItem(key: string): void;
  };
  now(): number;
  /** Resolves once waiting taps and drawing have had their turn. */
  giveWay(): Promise<void>;
  newId(): string;
  calendarStyle(): CalendarStyle;
  /** Whether the phone writes the day before the month. */
  isDayFirst: boolean;
  /** The name of the phone's zone, which `Date` follows only after a restart. */
  timeZone(): string | null;
  restart(): Promise<void>;
  /** The short buzz that confirms a log. */
  haptic(): void;
  scheduler: ReminderScheduler;
  billing: Billing;
  lock: PhoneLock;
  files: Files;
  backupFolder: BackupFolder;
  pictures: Pictures;
  /** Opens the app's page in the system's settings, where permissions are. */
  openAppSettings(): Promise<void>;
  /** Opens a web address in the user's browser. */
  openLink(url: string): Promise<void>;
  locator: Locator;
  addressSearch: AddressSearch;
  network: Network;
  sleep: SleepSource;
  widgets: Widgets;
  /** The system calls `run` now and then, if it pleases. Nothing may depend on it. */
  onBackgroundRun(run: () => Promise<void>): void;
  DatePicker: ComponentType<DatePickerProps>;
  WebPage: ComponentType<WebPageProps>;
}
