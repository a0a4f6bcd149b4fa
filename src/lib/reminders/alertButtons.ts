import type { AlertActions, AlertButton } from '@/types/scheduler.types';

export const ALERT_BUTTONS: Record<AlertActions, AlertButton[]> = {
  none: [],
  snooze: ['snooze'],
  log: ['log', 'snooze'],
  fastLog: ['log', 'snooze'],
  stop: ['stop', 'keep'],
};

export const BUTTON_LABELS: Record<AlertButton, string> = {
  log: 'Log',
  snooze: 'Snooze',
  stop: 'Stop',
  keep: 'Keep',
};
