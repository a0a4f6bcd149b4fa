import type { AlertActions, AlertText, FireAt } from './scheduler.types';

export type ReminderType = 'afterLast' | 'groupSilence' | 'dailyAt' | 'awake';

/** Exactly one of the two is set. */
export interface ReminderOwner {
  itemId: string | null;
  groupId: string | null;
}

export interface ReminderSettings {
  type: ReminderType;
  /** The interval. Null for `dailyAt`. */
  minutes: number | null;
  /** "HH:mm", for `dailyAt`. */
  timeOfDay: string | null;
  text: string | null;
  enabled: boolean;
  repeatMin: number | null;
  quietFrom: string | null;
  quietTo: string | null;
  restAtGoal: boolean;
}

export interface Reminder extends ReminderOwner, ReminderSettings {
  id: string;
  enabledAt: number;
  snoozedAt: number | null;
}

/** A reminder with everything that decides when it fires and what it says. */
export interface ReminderFacts extends Reminder {
  /** Its item's or group's. */
  name: string;
  icon: string;
  /** Follows from the plan, so the reminder itself is never touched when Pro ends or returns. */
  pausedByPlan: boolean;
  pausedByItem: 'hidden' | 'finished' | null;
  /** False for what needs a choice first: a list, a paper book or a group. */
  logsInOneTap: boolean;
  lastAt: number | null;
  lastSavedAt: number | null;
  /** Set when the goal was met on the day of the latest log. */
  goalMet: { firstAt: number; nightEndsAt: number } | null;
  awakeSince: number | null;
}

export type ReminderPause = 'off' | 'plan' | 'hidden' | 'finished' | 'noSleep';

export type ReminderState =
  | { kind: 'next' | 'overdue'; at: number; snoozedUntil: number | null }
  | { kind: 'paused'; why: ReminderPause };

export type AlertSource = 'reminder' | 'running' | 'journey' | 'notice';

export interface Alert {
  id: string;
  fireAt: FireAt;
  text: AlertText;
  actions: AlertActions;
  /** 0 for a first alert, and from 1 for its repeats. */
  repeat: number;
  /** A copy in the tray from before this time has been dealt with. */
  answeredAt?: number | null;
}

/** What a press on an alert leaves for the screens to do. */
export type ScreenRequest =
  | { kind: 'openToday' }
  | { kind: 'openItem' | 'tapItem' | 'openGroup' | 'openJourney' | 'announceLog'; id: string };
