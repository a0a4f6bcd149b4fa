import type { GroupColor } from '@/types/item.types';

export const GROUP_COLORS: Record<GroupColor, { label: string; light: string; dark: string }> = {
  teal: { label: 'Teal', light: '#09645b', dark: '#34d3bd' },
  rose: { label: 'Rose', light: '#a81f53', dark: '#ff8fb5' },
  amber: { label: 'Orange', light: '#a33b00', dark: '#ffb066' },
  green: { label: 'Green', light: '#25662a', dark: '#86d68a' },
  blue: { label: 'Blue', light: '#1a56ad', dark: '#7db4ff' },
  violet: { label: 'Violet', light: '#663bbd', dark: '#bba0ff' },
};

export const GROUP_COLOR_NAMES = Object.keys(GROUP_COLORS) as GroupColor[];
