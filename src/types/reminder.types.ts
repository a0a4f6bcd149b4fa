import type { IntervalUnit } from '@/lib/time/interval';
import type { GroupColor } from './item.types';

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
  /** The unit that the interval was typed in. */
  intervalUnit: IntervalUnit | null;
  /** "HH:mm", for `dailyAt`, and for a long interval that arrives at a time of day. */
  timeOfDay: string | null;
  text: string | null;
  enabled: boolean;
  keepsAsking: boolean;
  isImportant: boolean;
  repeatMin: number | null;
  quietFrom: string | null;
  quietTo: string | null;
  restAtGoal: boolean;
  /** The ids of the items that reset a group's reminder. Null for all, later ones too. */
  resetBy: string[] | null;
}

export interface Reminder extends ReminderOwner, ReminderSettings {
  id: string;
  enabledAt: number;
  /** When it was last put off, and until when. With no end, that is until the next log. */
  snoozedAt: number | null;
  snoozedUntil: number | null;
  /** When it was last skipped, or the time of the turn that was skipped ahead. */
  skippedAt: number | null;
}

/** Why a reminder sends nothing. */
export type ReminderPause =
  | 'off'
  | 'plan'
  | 'hidden'
  | 'finished'
  | 'running'
  | 'noItems'
  | 'sleepOff'
  | 'noSleep'
  | 'nextLog';

/** A reminder with everything that decides when it fires and what it says. */
export interface ReminderFacts extends Reminder {
  /** Its item's or group's. */
  name: string;
  icon: string;
  color: GroupColor | undefined;
  /** Follows from the plan, so the reminder itself is never touched when Pro ends or returns. */
  pausedByPlan: boolean;
  /** What stops it in its item, its group or the sleep that it counts from. */
  obstacle: ReminderPause | null;
  /** The end of "Pause all". */
  pausedUntil: number | null;
  /** False for what needs a choice first: a list, a paper book or a group. */
  logsInOneTap: boolean;
  lastAt: number | null;
  lastOffsetMin: number | null;
  lastSavedAt: number | null;
  /** When the cooldown and the 24-hour limit allow the next log. */
  allowedFrom: number | null;
  /** Set when the goal was met on the day of the latest log. */
  goalMet: { firstAt: number; dayEndsAt: number } | null;
  awakeSince: number | null;
  /** For a routine: the names of its steps, and of those that are left until the day ends. */
  steps: { all: string; left: string; dayEndsAt: number } | null;
}

/** What a press on an alert leaves for the screens to do. */
export type ScreenRequest =
  | { kind: 'openToday' }
  | { kind: 'openItem' | 'tapItem' | 'pickFromGroup' | 'openJourney' | 'announceLog'; id: string };
