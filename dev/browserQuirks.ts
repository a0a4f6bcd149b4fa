import { AccessibilityInfo, BackHandler, TextInput } from 'react-native';
import { getResponderNode } from 'react-native-web/dist/modules/useResponderEvents/ResponderSystem';

// What the app and its libraries call on a phone, and react-native-web lacks.

Object.assign(TextInput.State, {
  currentlyFocusedInput: () =>
    document.querySelector('input:focus:not(.date-picker), textarea:focus'),
});
Object.assign(AccessibilityInfo, { getRecommendedTimeoutMillis: async (ms: number) => ms });
Object.assign(BackHandler, { addEventListener: () => ({ remove: () => {} }) });

// A browser scrolls even a clipped view to reach a field, which would pull a sheet out of place.
function undoClippedScroll({ target }: Event) {
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') {
    target.scrollTop = 0;
  }
}
document.addEventListener('scroll', undoClippedScroll, { capture: true });

// The sheet library asks any view for its scrolling node, and warns when there is none.
Object.assign(HTMLElement.prototype, {
  getScrollableNode() {
    return this;
  },
});

// A switch's thumb is moved by the style `start`, which CSS calls something else.
Object.defineProperty(CSSStyleDeclaration.prototype, 'start', {
  set(this: CSSStyleDeclaration, value: string) {
    this.insetInlineStart = value;
  },
});

// In a browser, Uniwind ties our light and dark colours to the root, so a theme's miniature would
// show HeroUI's own.
for (const style of document.querySelectorAll('style')) {
  const rootOnly = /:root:where\((\.light|\.dark), [^)]*\)/g;
  if (style.textContent.match(rootOnly)) {
    style.textContent = style.textContent.replace(rootOnly, '$1');
  }
}

// HeroUI's icons give their drawing two props that only a phone knows, and React warns about them.
const printError = console.error;
console.error = (...parts) => {
  if (!['accessibilityElementsHidden', 'importantForAccessibility'].includes(parts[1]))
    printError(...parts);
};

// On a phone, a control is pressed only if it got the touch. In a browser any click presses it, even
// one that the bounce guard took.
let responder: unknown = null;
window.addEventListener('mousedown', () => (responder = getResponderNode()));
function dropTakenClick(event: MouseEvent) {
  const control = (event.target as Element).closest('#root [tabindex="0"]');
  const isByKeyboard = event.detail === 0;
  if (control && control !== responder && !isByKeyboard) event.stopPropagation();
}
window.addEventListener('click', dropTakenClick, { capture: true });
