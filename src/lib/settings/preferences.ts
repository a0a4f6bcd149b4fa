import * as v from 'valibot';
import { LATEST_DAY_START_HOUR } from '@/lib/time/day';
import type { Preferences } from '@/types/settings.types';
import { THEME_NAMES } from './themes';

const hour = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(LATEST_DAY_START_HOUR));

export const preferencesSchema = v.object({
  theme: v.fallback(v.picklist(['system', ...THEME_NAMES]), 'system'),
  dayStartHour: v.fallback(hour, 0),
  healthEnabled: v.fallback(v.boolean(), false),
  superFastLog: v.fallback(v.boolean(), false),
});

/** Only the user's choices. One that is missing or unknown takes its default. */
export function preferencesOf(settings: object): Preferences {
  return v.parse(preferencesSchema, settings);
}
