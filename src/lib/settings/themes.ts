import type { Preferences, ThemeName } from '@/types/settings.types';

/** Each theme's colours are in src/assets/themes. */
export const THEMES: Record<ThemeName, { label: string; isDark: boolean; isPro: boolean }> = {
  light: { label: 'Light', isDark: false, isPro: false },
  dark: { label: 'Dark', isDark: true, isPro: false },
  paper: { label: 'Paper', isDark: false, isPro: true },
  forest: { label: 'Forest', isDark: true, isPro: true },
  dusk: { label: 'Dusk', isDark: true, isPro: true },
};

export const THEME_NAMES = Object.keys(THEMES) as ThemeName[];

/** Without Pro, a Pro theme gives way to the free one that is as light or as dark. */
export function themeInUse(chosen: Preferences['theme'], isPro: boolean): Preferences['theme'] {
  if (chosen === 'system' || isPro || !THEMES[chosen].isPro) return chosen;
  return THEMES[chosen].isDark ? 'dark' : 'light';
}
