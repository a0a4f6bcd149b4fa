import type { Widgets } from '@/types/widget.types';

/** One implementation in widgets.android.tsx, and one in widgets.ios.tsx. */
export const widgets: Widgets;
