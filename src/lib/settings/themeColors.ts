import darkCss from '../../assets/themes/dark.css';
import lightCss from '../../assets/themes/light.css';

export type ThemeColors = Record<
  'surface' | 'default' | 'foreground' | 'muted' | 'accent',
  `#${string}`
>;

/** The plain colours in a theme's CSS, by name. */
export function colorsIn(css: string): ThemeColors {
  return Object.fromEntries(
    [...css.matchAll(/--([\w-]+): (#\w+);/g)].map((match) => match.slice(1)),
  );
}

/** For the widgets, which are drawn outside the app, where its CSS cannot reach. */
export const WIDGET_COLORS = { light: colorsIn(lightCss), dark: colorsIn(darkCss) };
