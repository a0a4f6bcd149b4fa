@import 'tailwindcss' source('./src');
@import 'uniwind';
@import 'heroui-native/styles';

@import './src/assets/themes/light.css';
@import './src/assets/themes/dark.css';
@import './src/assets/themes/paper.css';
@import './src/assets/themes/forest.css';
@import './src/assets/themes/dusk.css';

@theme {
  --font-normal: 'Figtree_400Regular';
  --font-medium: 'Figtree_500Medium';
  --font-semibold: 'Figtree_600SemiBold';
  --font-bold: 'Figtree_700Bold';
}

@theme inline static {
  /* HeroUI's buttons animate to this colour, and cannot read its default, which is a mix. */
  --color-default-hover: var(--border);
}
