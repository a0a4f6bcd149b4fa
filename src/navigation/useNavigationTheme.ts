import { DefaultTheme, type Theme } from '@react-navigation/native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useThemeColor } from 'heroui-native/hooks';
import { useEffect, useLayoutEffect } from 'react';
import { Uniwind } from 'uniwind';
import { useTheme, useWantedTheme } from '@/stores/useTheme';

/**
 * Applies the chosen theme, also to what does not follow it by itself: navigation and the window.
 */
export function useNavigationTheme(): Theme {
  const wanted = useWantedTheme();
  const { isDark } = useTheme();
  const [background, card, text, border, primary] = useThemeColor([
    'background',
    'surface',
    'foreground',
    'border',
    'accent',
  ]);

  useLayoutEffect(() => Uniwind.setTheme(wanted), [wanted]);
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { background, card, text, border, primary, notification: primary },
  };
}
