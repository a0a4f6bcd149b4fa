import type { FireAt } from '@/types/scheduler.types';

// An alert's id says what it is about and when it fires. So an alert that moves is a new alert, and
// a response needs no other data.

export type AlertSource = 'reminder' | 'running' | 'journey' | 'notice';

export function alertId(source: AlertSource, subjectId: string, fireAt: FireAt): string {
  const time = typeof fireAt === 'number' ? fireAt : `daily.${fireAt.hour}.${fireAt.minute}`;
  return [source, subjectId, time].join('/');
}

/** A daily alert always has a showing ahead, so its `firesAt` is Infinity. */
export function parseAlertId(id: string) {
  const [source, subjectId = '', time = ''] = id.split('/');
  return {
    source: source as AlertSource,
    subjectId,
    firesAt: time.startsWith('daily') ? Infinity : Number(time),
  };
}

/** When a shown alert was due. Its id knows best, since iOS can show one up to a second early. */
export function dueTimeOf(id: string, shownAt: number): number {
  const { firesAt } = parseAlertId(id);
  return firesAt === Infinity ? shownAt : firesAt;
}
