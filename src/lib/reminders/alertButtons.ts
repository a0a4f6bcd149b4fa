import type { AlertActions, AlertButton } from '@/types/scheduler.types';

export const ALERT_BUTTONS: Record<AlertActions, AlertButton[]> = {
  none: [],
  snooze: ['snooze', 'skip'],
  log: ['log', 'snooze', 'skip'],
  fastLog: ['log', 'snooze', 'skip'],
  logRest: ['logRest', 'snooze', 'skip'],
  stop: ['stop', 'keep'],
};

export const BUTTON_LABELS: Record<AlertButton, string> = {
  log: 'Log',
  logRest: 'Log the rest',
  snooze: 'Snooze',
  skip: 'Skip',
  stop: 'Stop',
  keep: 'Keep',
};
