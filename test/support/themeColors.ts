import { readFileSync } from 'node:fs';

/** The plain colours in a theme's CSS file, by name. */
export function readThemeColors(theme) {
  const css = readFileSync(`src/assets/themes/${theme}.css`, 'utf8');
  return Object.fromEntries(
    [...css.matchAll(/--([\w-]+): (#\w+);/g)].map((match) => match.slice(1)),
  );
}
