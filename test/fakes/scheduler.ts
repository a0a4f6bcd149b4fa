import { nextFireTime } from '@/lib/time/timeOfDay';
import type {
  AlertActions,
  AlertResponse,
  AlertText,
  FireAt,
  ReminderBlock,
  ReminderScheduler,
  Urgency,
} from '@/types/scheduler.types';
import type { FakeClock } from './clock';

export interface FakeAlert extends AlertText {
  id: string;
  fireAt: FireAt;
  actions: AlertActions;
  urgency?: Urgency;
  /** When it is next due, or when it was shown. */
  at: number;
}

export interface FakeScheduler extends ReminderScheduler {
  permission: 'granted' | ReminderBlock;
  pending: Map<string, FakeAlert>;
  tray: Map<string, FakeAlert>;
  /** Every alert that was ever shown. */
  fired: FakeAlert[];
  openedSettings: ReminderBlock[];
  /** Moves the clock on, and shows the alerts that fall due. */
  advance(ms: number): void;
  press(alert: FakeAlert, action: AlertResponse['action']): Promise<void>;
}

export function createFakeScheduler(clock: FakeClock): FakeScheduler {
  let handleResponse: ((response: AlertResponse) => Promise<void>) | undefined;

  function firstDueBy(time: number): FakeAlert | undefined {
    const due = [...scheduler.pending.values()].filter((alert) => alert.at <= time);
    return due.sort((a, b) => a.at - b.at)[0];
  }

  function fire(alert: FakeAlert): void {
    if (typeof alert.fireAt === 'number') scheduler.pending.delete(alert.id);
    else scheduler.pending.set(alert.id, { ...alert, at: nextFireTime(alert.fireAt, alert.at) });

    if (scheduler.permission === 'granted' || scheduler.permission === 'exactAlarms') {
      scheduler.tray.set(alert.id, alert);
      scheduler.fired.push(alert);
    }
  }

  const scheduler: FakeScheduler = {
    permission: 'granted',
    pending: new Map(),
    tray: new Map(),
    fired: [],
    openedSettings: [],

    async schedule(id, fireAt, text, actions, urgency) {
      const at = nextFireTime(fireAt, clock.now());
      // As on Android, a time in the past shows nothing, and removes the alert with that id.
      if (at <= clock.now()) scheduler.pending.delete(id);
      else scheduler.pending.set(id, { id, fireAt, at, actions, urgency, ...text });
      return scheduler.permission === 'granted' ? 'scheduled' : 'blocked';
    },
    cancel: async (id) => void scheduler.pending.delete(id),
    cancelAll: async () => scheduler.pending.clear(),
    listShown: async () => [...scheduler.tray.values()].map(({ id, at }) => ({ id, shownAt: at })),
    dismiss: async (id) => void scheduler.tray.delete(id),
    permissionState: async () => scheduler.permission,
    requestPermission: async () => {},
    openSettings: async (block) => void scheduler.openedSettings.push(block),
    onResponse: (handle) => void (handleResponse = handle),

    advance(ms) {
      const until = clock.now() + ms;
      for (let alert = firstDueBy(until); alert; alert = firstDueBy(until)) fire(alert);
      clock.set(until);
    },
    press: async ({ id, at }, action) => handleResponse?.({ alertId: id, shownAt: at, action }),
  };
  return scheduler;
}
