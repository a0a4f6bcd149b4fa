// What a form accepts. A backup's records are held to the same.

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_UNIT_LENGTH = 20;
export const MAX_GOAL = 99;
export const MAX_AMOUNT = 1_000_000_000;
export const MAX_REPEAT_MINUTES = 720;
export const MAX_REMINDER_TEXT_LENGTH = 200;
export const MAX_TOTAL_PAGES = 20_000;
export const MIN_RADIUS_M = 10;
export const MAX_RADIUS_M = 50_000;
export const MAX_CHECK_IN_HOURS = 90 * 24;
/** 60 months, for a cooldown or a reminder. */
export const MAX_MINUTES = 60 * 30 * 24 * 60;
export const MAX_IMPORT_MB = 50;
