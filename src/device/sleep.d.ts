import type { SleepSource } from '@/types/sleep.types';

/** Health Connect in sleep.android.ts, and HealthKit in sleep.ios.ts. */
export const sleepSource: SleepSource;
