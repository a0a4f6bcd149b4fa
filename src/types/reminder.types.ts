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

/** What a press on an alert leaves for the screens to do. */
export type ScreenRequest =
  | { kind: 'openToday' }
  | { kind: 'openItem' | 'tapItem' | 'openGroup' | 'openJourney' | 'announceLog'; id: string };
