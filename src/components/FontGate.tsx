import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { type PropsWithChildren, useEffect } from 'react';

const FONTS = { Figtree_400Regular, Figtree_500Medium, Figtree_600SemiBold, Figtree_700Bold };

/** Keeps the splash up until the fonts are in. If they fail, the system font serves. */
export function FontGate({ children }: PropsWithChildren) {
  const [loaded, error] = useFonts(FONTS);
  const isReady = loaded || error !== null;

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  return isReady ? children : null;
}
