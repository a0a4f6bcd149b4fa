import { readFileSync } from 'node:fs';
import { GROUP_COLOR_NAMES, GROUP_COLORS } from '@/lib/settings/groupColors';
import { THEME_NAMES, themeInUse, THEMES } from '@/lib/settings/themes';
import { readThemeColors } from '../../support/themeColors';

const channels = (hex) => [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16) / 255);
const tint = (color, ground) => color.map((value, index) => value * 0.1 + ground[index] * 0.9);

function luminance(color) {
  const [r, g, b] = color.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(THEME_NAMES)('the %s theme', (theme) => {
  const color = (name) => channels(readThemeColors(theme)[name]);

  test.each(['foreground', 'muted', 'accent', 'success', 'warning', 'danger'])(
    '%s text has a contrast of 4.5 on every ground, and on its own tint',
    (name) => {
      const pages = [color('background'), color('surface')];
      const grounds = [...pages, color('default'), ...pages.map((page) => tint(color(name), page))];

      expect(Math.min(...grounds.map((ground) => contrast(color(name), ground)))).toBeGreaterThan(
        4.5,
      );
    },
  );

  test.each(GROUP_COLOR_NAMES)(
    'a %s group has a contrast of 4.5, as text and as a ground',
    (name) => {
      const own = channels(GROUP_COLORS[name][THEMES[theme].isDark ? 'dark' : 'light']);
      const others = [
        ...['background', 'surface', 'default', 'accent-foreground'].map(color),
        tint(own, color('surface')),
      ];

      expect(Math.min(...others.map((other) => contrast(own, other)))).toBeGreaterThan(4.5);
    },
  );

  test.each(['accent', 'danger'])(
    'the label of a solid %s button has a contrast of 4.5',
    (name) => {
      expect(contrast(color(`${name}-foreground`), color(name))).toBeGreaterThan(4.5);
    },
  );

  test('sets every variable that HeroUI’s own themes set', () => {
    const namesIn = (path) =>
      readFileSync(path, 'utf8')
        .split('@variant')
        .at(-1)
        .match(/--[\w-]+:/g);

    expect(namesIn(`src/assets/themes/${theme}.css`).sort()).toEqual(
      namesIn('node_modules/heroui-native/src/styles/variables.css').sort(),
    );
  });
});

test.each([
  ['paper', 'light'],
  ['dusk', 'dark'],
])('without Pro, %s falls back to %s', (chosen, expected) => {
  expect(themeInUse(chosen, false)).toBe(expected);
});
