import { useUniwind } from 'uniwind';
import { themeInUse, THEMES } from '@/lib/settings/themes';
import { useSetting } from './useApp';

/** The user's choice, as far as the plan allows it. */
export function useWantedTheme() {
  return themeInUse(useSetting('theme'), useSetting('isPro'));
}

/** The theme on screen. */
export function useTheme() {
  const { theme } = useUniwind();
  return { name: theme, ...THEMES[theme] };
}
