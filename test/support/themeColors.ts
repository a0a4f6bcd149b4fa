import { readFileSync } from 'node:fs';
import { colorsIn } from '@/lib/settings/themeColors';

export const readThemeColors = (theme) =>
  colorsIn(readFileSync(`src/assets/themes/${theme}.css`, 'utf8'));
