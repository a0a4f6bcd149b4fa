import type { NewItem } from '@/types/item.types';
import type { SleepSession } from '@/types/sleep.types';
import { HOME } from '../../test/fakes/locator';

export interface Habit {
  item: NewItem;
  group: string;
  /** The hours of the day at which it is logged, give or take twenty minutes. */
  hours: number[];
  /** How likely each of those logs is. */
  chance: number;
  members?: string[];
  notes?: string[];
  places?: string[];
}

export const MORNING_STEPS = ['Vitamins', 'Stretch', 'Make the bed'];

/** About 28 logs a day, so that 100,000 take ten years. */
export const HABITS: Habit[] = [
  {
    group: 'Drinks',
    item: { name: 'Water', goalPerDay: 8, unit: 'ml', usualAmount: 250 },
    hours: [7, 9, 11, 13, 14.5, 16, 18, 20, 21.5],
    chance: 0.9,
  },
  {
    group: 'Drinks',
    item: { name: 'Coffee' },
    hours: [7.5, 10.5, 14],
    chance: 0.85,
    places: ['Home', 'Office'],
    notes: ['Oat flat white'],
  },
  { group: 'Drinks', item: { name: 'Tea' }, hours: [16.5, 21], chance: 0.7 },
  {
    group: 'Medicine',
    item: { name: 'ADHD meds', goalPerDay: 2, cooldownMin: 240 },
    hours: [7.5, 12.5],
    chance: 0.97,
  },
  {
    group: 'Medicine',
    item: { name: 'Ibuprofen', cooldownMin: 360, unit: 'mg', usualAmount: 400, maxAmount: 1200 },
    hours: [15],
    chance: 0.25,
    notes: ['Knee, after the stairs'],
  },
  { group: 'Medicine', item: { name: 'Vitamins' }, hours: [7.5], chance: 0.9 },
  { group: 'Self-care', item: { name: 'Stretch' }, hours: [7.5, 21], chance: 0.85 },
  {
    group: 'Health',
    item: { name: 'Headache', asks: 'scale' },
    hours: [16],
    chance: 0.2,
    notes: ['After red wine'],
  },
  {
    group: 'Self-care',
    item: { name: 'Brush teeth', goalPerDay: 2 },
    hours: [8, 23],
    chance: 0.95,
  },
  {
    group: 'Food',
    item: { name: 'Snack', kind: 'list' },
    hours: [11, 15.5, 20.5],
    chance: 0.7,
    members: ['Apple', 'Nuts', 'Chocolate', 'Yogurt'],
  },
  {
    group: 'Food',
    item: { name: 'Lunch', askWhere: true },
    hours: [12.5],
    chance: 0.95,
    places: ['Office', 'Corner café', 'Home'],
  },
  {
    group: 'Food',
    item: { name: 'Dinner' },
    hours: [19],
    chance: 0.95,
    notes: ['Lentil soup', 'Leftovers'],
  },
  { group: 'Home', item: { name: 'Make the bed' }, hours: [7.5], chance: 0.85 },
  { group: 'Home', item: { name: 'Water plants' }, hours: [18], chance: 0.2 },
  { group: 'Home', item: { name: 'Laundry' }, hours: [17], chance: 0.3 },
  { group: 'Pets', item: { name: 'Feed the dog' }, hours: [7, 18], chance: 1 },
  {
    group: 'Pets',
    item: { name: 'Walk the dog', kind: 'duration' },
    hours: [8.5, 19.5],
    chance: 0.85,
    places: ['Riverside park'],
  },
];

export const PLACES = [
  { name: 'Home', ...HOME },
  { name: 'Office', lat: 52.5235, lng: 13.4021 },
  { name: 'Corner café', lat: 52.5302, lng: 13.4125 },
  { name: 'Riverside park', lat: 52.5275, lng: 13.4352, radiusM: 400 },
];

export function lastNights(now: number): SleepSession[] {
  const clock = (hour: number, minute: number) => new Date(now).setHours(hour, minute, 0, 0);
  return [-24, 0].map((shift) => ({ start: clock(shift - 1, 25), end: clock(shift + 6, 35) }));
}
