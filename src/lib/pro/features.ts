import type { ReminderType } from '@/types/reminder.types';
import { FREE_LIST_MEMBERS, FREE_SLOTS } from './slots';

/** All that Pro unlocks, with what the paywall says when that opened it. */
export const PRO_REASONS = {
  slots: `The free plan has ${FREE_SLOTS} slots, and this needs more.`,
  listMembers: `A free list holds ${FREE_LIST_MEMBERS} members.`,
  stats: 'Stats are part of Pro.',
  map: 'The map of your logs is part of Pro.',
  journeys: 'Journeys are part of Pro.',
  dailyReminders: 'Daily reminders are part of Pro.',
  awakeReminders: 'Awake-time reminders are part of Pro.',
  reminderText: 'Writing your own reminder text is part of Pro.',
  exports: 'Exports are part of Pro.',
  superFastLog: 'Super Fast Log is part of Pro.',
  themes: 'This theme is part of Pro.',
};

export type ProFeature = keyof typeof PRO_REASONS;

/** The kinds of reminder that pause on the free plan. */
export const PRO_REMINDERS: Partial<Record<ReminderType, ProFeature>> = {
  dailyAt: 'dailyReminders',
  awake: 'awakeReminders',
};
