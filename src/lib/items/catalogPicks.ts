import { findByName, fold } from '@/lib/text/text';
import { CATALOG } from './catalog';

/** The icon of the catalog's thing with this name, or the icon that is itself called so. */
export function suggestIcon(name: string): string | undefined {
  return (findByName(CATALOG, name) ?? CATALOG.find(({ icon }) => icon === fold(name)))?.icon;
}

const POPULAR_NAMES = [
  'Coffee',
  'Water',
  'Tea',
  'Walk',
  'Shower',
  'Ibuprofen',
  'Vitamins',
  'Baby feed',
  'Nap',
];

export const POPULAR = POPULAR_NAMES.flatMap((name) =>
  CATALOG.filter((entry) => entry.name === name),
);

export const ROUTINE_STARTERS = [
  { name: 'Morning', icon: 'sunrise', stepNames: ['Water', 'Vitamins', 'Brush teeth'] },
  { name: 'Bedtime', icon: 'moon-star', stepNames: ['Evening meds', 'Floss', 'Went to bed'] },
  { name: 'Leaving home', icon: 'key-round', stepNames: ['Stove off', 'Locked the door'] },
];

export type RoutineStarter = (typeof ROUTINE_STARTERS)[number];
