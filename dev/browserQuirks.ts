import { AccessibilityInfo, BackHandler, TextInput } from 'react-native';

// What the app and its libraries call on a phone, and react-native-web lacks.

Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
Object.assign(AccessibilityInfo, { getRecommendedTimeoutMillis: async (ms: number) => ms });
Object.assign(BackHandler, { addEventListener: () => ({ remove: () => {} }) });

// In a browser, Uniwind ties our light and dark colours to the root, so a theme's miniature would
// show HeroUI's own.
for (const style of document.querySelectorAll('style')) {
  const rootOnly = /:root:where\((\.light|\.dark), [^)]*\)/g;
  if (style.textContent.match(rootOnly))
    style.textContent = style.textContent.replace(rootOnly, '$1');
}
