/** What stops reminders from showing, or from showing on time. */
export type ReminderBlock = 'notifications' | 'channel' | 'exactAlarms';

/** The sets of buttons that an alert can have. */
export type AlertActions = 'none' | 'snooze' | 'log' | 'fastLog' | 'logRest' | 'stop';

export type AlertButton = 'log' | 'logRest' | 'snooze' | 'skip' | 'stop' | 'keep';

/** An important alert sounds through silent mode on Android, and through a Focus on iOS. */
export type Urgency = 'normal' | 'important';

/** An instant, or a local time on every day. */
export type FireAt = number | { hour: number; minute: number };

export interface AlertText {
  title: string;
  body: string;
}

export interface AlertResponse {
  alertId: string;
  /** Tells apart two showings of an alert with one id. */
  shownAt: number;
  action: AlertButton | 'open';
}

export interface ReminderScheduler {
  /** Replaces any pending alert with this id. A blocked alert is still scheduled. */
  schedule(
    id: string,
    fireAt: FireAt,
    text: AlertText,
    actions: AlertActions,
    urgency?: Urgency,
  ): Promise<'scheduled' | 'blocked'>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** The alerts in the notification tray. */
  listShown(): Promise<{ id: string; shownAt: number }[]>;
  dismiss(id: string): Promise<void>;
  permissionState(): Promise<'granted' | ReminderBlock>;
  /** Shows the system's prompt, if it may still be shown. */
  requestPermission(): Promise<void>;
  openSettings(block: ReminderBlock): Promise<void>;
  /** The same response can arrive more than once. */
  onResponse(handle: (response: AlertResponse) => Promise<void>): void;
}
