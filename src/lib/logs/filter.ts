import type { LogFilter } from '@/types/log.types';

export const hasFilter = (filter: LogFilter) => Object.values(filter).some(Boolean);
