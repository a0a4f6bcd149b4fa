import type { ReminderType } from '@/types/reminder.types';
import { FREE_LIST_MEMBERS, FREE_SLOTS } from './slots';

/** All that Pro unlocks: how the paywall lists it, and what it says when that opened it. */
export const PRO_FEATURES = {
  slots: {
    benefit: 'Unlimited items and lists',
    reason: `The free plan has ${FREE_SLOTS} slots, and this needs more.`,
  },
  listMembers: {
    benefit: 'Lists of any length',
    reason: `A free list holds ${FREE_LIST_MEMBERS} members.`,
  },
  stats: { benefit: 'Stats for every item', reason: 'Stats are part of Pro.' },
  map: { benefit: 'A map of your logs', reason: 'The map of your logs is part of Pro.' },
  journeys: { benefit: 'Journeys, with photos and check-ins', reason: 'Journeys are part of Pro.' },
  dailyReminders: {
    benefit: 'Daily reminders at a fixed time',
    reason: 'Daily reminders are part of Pro.',
  },
  awakeReminders: {
    benefit: 'Awake-time reminders',
    reason: 'Awake-time reminders are part of Pro.',
  },
  reminderText: {
    benefit: 'Your own reminder text',
    reason: 'Writing your own reminder text is part of Pro.',
  },
  exports: { benefit: 'Backup file, CSV and AI exports', reason: 'Exports are part of Pro.' },
  superFastLog: {
    benefit: 'Super Fast Log from widgets and reminders',
    reason: 'Super Fast Log is part of Pro.',
  },
  themes: { benefit: 'Three more themes', reason: 'This theme is part of Pro.' },
} as const;

export type ProFeature = keyof typeof PRO_FEATURES;

/** The kinds of reminder that pause on the free plan. */
export const PRO_REMINDERS: Partial<Record<ReminderType, ProFeature>> = {
  dailyAt: 'dailyReminders',
  awake: 'awakeReminders',
};
